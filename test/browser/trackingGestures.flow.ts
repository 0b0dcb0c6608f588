import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from './appDriver';
import { expect, test } from './fixtures';
import { pressButton } from './pageActions';
import { openLiveTracking } from './trackingActions';

const DRAG_STEP_COUNT = 10;

interface FingerDrag {
  target: Locator;
  /** Points from the center of `target`. */
  startOffset?: [number, number];
  distance: [number, number];
}

/** Drags all fingers at once, and leaves them down. */
async function dragFingers(page: Page, drags: FingerDrag[]) {
  const session = await page.context().newCDPSession(page);
  const boxes = await Promise.all(drags.map(({ target }) => target.boundingBox()));
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const touchPoints = drags.map(({ startOffset = [0, 0], distance }, id) => ({
      id,
      x: boxes[id].x + boxes[id].width / 2 + startOffset[0] + (distance[0] * step) / DRAG_STEP_COUNT,
      y: boxes[id].y + boxes[id].height / 2 + startOffset[1] + (distance[1] * step) / DRAG_STEP_COUNT,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
}

function getCameraView(app: AppDriver) {
  return app.runInSimulator(({ addon }) => addon.scene.getCameraView());
}

test.use({ hasTouch: true });

test.beforeEach(({ app, page }) => openLiveTracking(app, page, { layout: 'landscape' }));

test('two thumbs dolly and pedestal at the same time', async ({ app, page }) => {
  await page.getByRole('switch', { name: 'Move' }).click();

  await dragFingers(page, [
    { target: page.getByLabel('Dolly and truck'), distance: [0, -60] },
    { target: page.getByLabel('Pedestal and pan'), distance: [0, -60] },
  ]);

  await expect.poll(async () => (await getCameraView(app)).position[1]).toBeGreaterThan(0.5);
  await expect.poll(async () => (await getCameraView(app)).position[2]).toBeLessThan(-0.5);
});

test('Hold stays on under a sliding thumb while another finger is on a joystick', async ({ page }) => {
  await page.getByRole('switch', { name: 'Move' }).click();
  const holdButton = page.getByRole('switch', { name: 'Hold' });

  await dragFingers(page, [
    { target: holdButton, distance: [60, -60] },
    { target: page.getByLabel('Pedestal and pan'), distance: [0, -60] },
  ]);

  await expect(holdButton).toBeChecked();
});

test('spreading two fingers on the picture zooms in', async ({ app, page }) => {
  const target = page.getByRole('img', { name: 'Blender preview' });

  await dragFingers(page, [
    { target, startOffset: [-50, 0], distance: [-100, 0] },
    { target, startOffset: [50, 0], distance: [100, 0] },
  ]);

  await expect.poll(async () => (await getCameraView(app)).focalLengthMm).toBeGreaterThan(60);
});

test('dragging the lens dial to the right ends at 12 mm', async ({ page }) => {
  await pressButton(page, 'Lens, 35 mm');

  await dragFingers(page, [{ target: page.getByRole('slider', { name: 'Focal Length' }), distance: [250, 0] }]);

  await expect(page.getByRole('button', { name: 'Lens, 12 mm' })).toBeVisible();
});

test('tapping a number on the lens dial selects it', async ({ page }) => {
  await pressButton(page, 'Lens, 35 mm');

  // The dial, not its label, receives the touch.
  await page.getByText('85', { exact: true }).tap({ force: true });

  await expect(page.getByRole('button', { name: 'Lens, 85 mm' })).toBeVisible();
});
