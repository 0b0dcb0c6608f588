import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../scripts/support/blenderProcess';
import { buildDemoScene, connectToBlender, test } from './blenderFixtures';
import { expect } from './fixtures';
import { pressButton, tapPreview } from './trackingActions';

/** Without a GPU, Blender compiles EEVEE's shaders for minutes. */
const RENDER_TIMEOUT_MS = 400_000;

test('the viewfinder with a real Blender, in the phone frame', async ({ app, blender, page }) => {
  test.slow();
  await buildDemoScene(blender, 'RENDERED');
  await connectToBlender(app, page, blender);
  await expect(page.getByTestId('blender-frame')).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
  await page.setViewportSize({ width: 1400, height: 900 });
  await tapPreview(page);
  await expect(page.getByRole('button', { name: 'Focus, 5.0 m' })).toBeVisible();
  await pressButton(page, /^Lens,/);
  await expect(page.getByRole('img', { name: 'Blender preview' })).toBeEmpty();
  await expect(page.getByTestId('blender-frame')).toHaveCSS('opacity', '1', { timeout: RENDER_TIMEOUT_MS });

  await page.locator('.phone').screenshot({ path: path.join(REPOSITORY_DIRECTORY, 'screenshots/blender-preview.png') });
});
