import path from 'node:path';

import { DEFAULT_PHONE_MODEL } from '../../dev/phoneModels';
import { REPOSITORY_DIRECTORY } from '../../scripts/support/blenderProcess';
import { buildDemoScene, connectToBlender, test } from './blenderFixtures';
import { expect } from './fixtures';
import { pressButton } from './pageActions';
import { tapPreview } from './trackingActions';

/** Without a GPU, EEVEE takes several seconds for each frame. */
const RENDER_TIMEOUT_MS = 120_000;
const BEZEL_WIDTH = 12;

test('the viewfinder with a real Blender, in the phone frame', async ({ app, blender, page }) => {
  await buildDemoScene(blender, 'RENDERED');
  await connectToBlender(app, page, blender);
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Lens' }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await pressButton(page, 'Close Settings');
  const frameImage = page.getByTestId('blender-frame').locator('img').first();
  await expect(frameImage).toHaveJSProperty('naturalWidth', 1280, { timeout: RENDER_TIMEOUT_MS });
  await page.setViewportSize({ width: 1400, height: 900 });
  await app.runInSimulator(({ screen }, model) => screen.selectModel(model), DEFAULT_PHONE_MODEL);
  await tapPreview(page);
  await expect(page.getByRole('button', { name: 'Focus, 5.0 m' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Blender preview' })).toBeEmpty();
  await expect(page.getByTestId('blender-frame')).toHaveCSS('opacity', '1', { timeout: RENDER_TIMEOUT_MS });
  // Software rendering delays pongs until Blender has drawn the last change.
  await expect(page.getByText(/ · 1?\d ms · 60 Hz$/)).toBeVisible({ timeout: RENDER_TIMEOUT_MS });

  const { x, y, width, height } = await page.locator('.phone').boundingBox();
  await page.screenshot({
    path: path.join(REPOSITORY_DIRECTORY, 'screenshots/blender-preview.png'),
    clip: { x: x - BEZEL_WIDTH, y: y - BEZEL_WIDTH, width: width + 2 * BEZEL_WIDTH, height: height + 2 * BEZEL_WIDTH },
    omitBackground: true,
    style: ':has(.phone) { background: none !important }',
  });
});
