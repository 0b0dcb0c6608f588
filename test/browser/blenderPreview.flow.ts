import type { Page } from '@playwright/test';

import { buildDemoScene, connectToBlender, test } from './blenderFixtures';
import { expect } from './fixtures';
import { tapPreview, waitForBlenderPreview } from './trackingActions';

const FOCAL_LENGTH_MM = 35;
const SENSOR_WIDTH_MM = 36;

/** Returns where the demo scene's red sphere is on the middle row of the displayed frame, from 0 (left) to 1. */
function findSphereX(page: Page) {
  return page.getByTestId('blender-frame').evaluate((container) => {
    const image = container.querySelector('img');
    if (!image?.naturalWidth) return NaN;
    const { naturalWidth: width, naturalHeight: height } = image;
    const context = new OffscreenCanvas(width, 1).getContext('2d');
    context.drawImage(image, 0, -height / 2);
    const { data } = context.getImageData(0, 0, width, 1);
    const redColumns = [...Array(width).keys()].filter((x) => data[4 * x] > 1.6 * data[4 * x + 1]);
    return (redColumns[0] + redColumns.at(-1)) / 2 / width;
  });
}

test.beforeEach(async ({ app, blender, page }) => {
  await buildDemoScene(blender, 'SOLID');
  await connectToBlender(app, page, blender);
  await waitForBlenderPreview(page);
});

test('Blender’s preview follows a pan of the phone', async ({ app, page }) => {
  await expect.poll(() => findSphereX(page)).toBeCloseTo(0.5, 2);

  await app.runInSimulator(({ motion }) => void (motion.panDegrees = 8));

  const expectedX = 0.5 + (Math.tan((8 * Math.PI) / 180) * FOCAL_LENGTH_MM) / SENSOR_WIDTH_MM;
  await expect.poll(() => findSphereX(page)).toBeCloseTo(expectedX, 2);
});

test('a tap on the surface 5 m along the view axis focuses Blender’s camera at 5 m', async ({ blender, page }) => {
  await tapPreview(page);

  await expect.poll(() => blender.runPython('bpy.context.scene.camera.data.dof.focus_distance')).toBeCloseTo(5, 2);
});
