import { PHONE_MODELS } from '../../dev/phoneModels';
import { expect, test } from './fixtures';
import { pressButton } from './pageActions';
import { openLiveTracking } from './trackingActions';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = '[role=button], [role=switch], [role=slider], [aria-label$=" truck"], [aria-label$=" pan"]';

function isOverlapping(first: DOMRect, second: DOMRect) {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

for (const layout of ['portrait', 'landscape'] as const) {
  test(`with everything open on the smallest phone in ${layout}, each control has a full touch target`, async ({
    app,
    page,
  }) => {
    await openLiveTracking(app, page, { layout, model: PHONE_MODELS[0] });
    await app.setFault('Low light');
    await pressButton(page, /^Iris,/);
    await page.getByRole('switch', { name: 'Move' }).click();

    const controls = await page
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll((elements) =>
        elements.map((element) => ({ name: element.ariaLabel, ...element.getBoundingClientRect().toJSON() })),
      );

    expect(controls.length).toBeGreaterThan(15);
    expect(controls.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)).toEqual([]);
    expect(
      controls.filter((control) => controls.some((other) => other !== control && isOverlapping(control, other))),
    ).toEqual([]);
  });
}
