import { expect, test } from './fixtures';
import { pressButton } from './pageActions';
import { openLiveTracking } from './trackingActions';

test.beforeEach(async ({ app, page }) => {
  await openLiveTracking(app, page);
  await page.setViewportSize({ width: 1280, height: 620 });
});

for (const orientationLabel of ['Portrait', 'Turn left']) {
  test(`the largest phone fits a laptop’s window after “${orientationLabel}”`, async ({ page }) => {
    await pressButton(page, '440×956');

    await pressButton(page, orientationLabel);

    await expect(page.locator('.phone')).toBeInViewport({ ratio: 1 });
  });
}

for (const [fault, expectedHeading] of [
  ['Camera denied', 'Camera access is off'],
  ['AR unsupported', 'This device can’t track'],
]) {
  test(`“${fault}” acts on an open Tracking screen`, async ({ page }) => {
    await page.getByRole('checkbox', { name: fault }).click();

    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
}

test('a fault turns off another that sets the same state', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Low light' }).check();

  await page.getByRole('checkbox', { name: 'Initializing' }).check();

  await expect(page.getByRole('checkbox', { name: 'Low light' })).not.toBeChecked();
});
