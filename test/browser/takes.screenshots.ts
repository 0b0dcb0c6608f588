import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import type { Take, TakeFailureReason } from '@/storage/take';

import { createStoredFiles, createStoredProfile, createStoredTake, createTakeSummary } from '../screens/storedRecords';
import type { AppDriver } from './appDriver';
import { expect, test } from './fixtures';
import { pressButton, waitForText } from './pageActions';

const LONG_NAME = 'Slow push through the colonnade, ending close on the sphere as the sun clears the last pillar';
const PROFILES = [createStoredProfile(), createStoredProfile({ id: 'laptop', name: 'Laptop', host: '192.168.1.34' })];

function createTake(takeNumber: number, overrides: Partial<Take> = {}) {
  return createStoredTake(takeNumber, { fileName: 'colonnade.blend', hasThumbnail: true, ...overrides });
}

/** Opens Takes without a connection. Blender has the takes of colonnade.blend, and uses the first. */
async function openTakes(app: AppDriver, page: Page, takes: Take[]) {
  await app.open({ files: createStoredFiles(PROFILES, takes) });
  const summaries = takes.filter((take) => take.fileName === 'colonnade.blend').map(createTakeSummary);
  await app.runInSimulator(
    ({ addon, services }, { takeIds, takeSummaries }) => {
      takeSummaries.forEach((summary) => addon.addTake(summary));
      addon.updateScene({ activeTakeId: takeSummaries[0]?.takeId ?? null });
      takeIds.forEach((takeId, index) => {
        const position = [0.4 - 0.8 * (index % 2), 0, -0.7 * index] as const;
        const jpegBase64 = addon.options.renderFrame({
          ...addon.scene.getCameraView(),
          position,
          width: 320,
          height: 180,
        });
        services.files.contents.set(`thumbnail-${takeId}.jpg`, jpegBase64);
      });
    },
    { takeIds: takes.map((take) => take.id), takeSummaries: summaries },
  );
  await pressButton(page, 'Takes');
}

async function connectComputer(page: Page) {
  await pressButton(page, /^Connect to/);
  await expect(page.getByText('need Blender')).toBeHidden();
}

test('list', async ({ app, page }) => {
  await openTakes(app, page, [
    createTake(4, { starred: true, smoothed: true, smoothingStrength: 0.4, durationMs: 8400, frameCount: 202 }),
    createTake(3, { baked: true, durationMs: 72_000, frameCount: 1729 }),
    createTake(2, { fileName: 'rooftop.blend', startedAt: subDays(new Date(), 1).toISOString(), hasThumbnail: false }),
  ]);
  await app.captureState('takes-not-connected');
  await connectComputer(page);
  await app.captureState('takes-list', ['portrait', 'landscape']);
  await pressButton(page, 'Delete');
  await app.captureState('takes-delete');
});

test('failed takes', async ({ app, page }) => {
  const reasons: TakeFailureReason[] = [
    'disconnected',
    'backgrounded',
    'stoppedInBlender',
    'trackingStopped',
    'appClosed',
    'timeout',
  ];
  await openTakes(
    app,
    page,
    reasons.map((failureReason, index) => createTake(6 - index, { status: 'failed', failureReason })),
  );
  await connectComputer(page);
  await pressButton(page, /^Take 6/);
  await app.captureState('takes-failed');
});

test('a take that Blender has not saved', async ({ app, page }) => {
  await openTakes(app, page, [createTake(1, { status: 'failed', failureReason: 'timeout', stopPending: true })]);
  await app.runInSimulator(({ addon }) => addon.ignoreNextCommand('rec'));
  await connectComputer(page);
  await waitForText(page, 'Failed: no answer');
  await app.captureState('takes-unsaved');
});

test('takes from elsewhere', async ({ app, page }) => {
  await openTakes(app, page, [
    createTake(2, { name: LONG_NAME, fileName: 'sequence_040_shot_0120_layout_camera_blocking_v017.blend' }),
    createTake(1, { profileId: 'laptop', fileName: null }),
  ]);
  await connectComputer(page);
  await app.captureState('takes-other-file');
  await pressButton(page, 'Rename');
  await app.setFault('Keyboard up');
  await app.captureState('takes-rename', ['portrait', 'landscape']);
  await app.setFault('Keyboard up', false);
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Take 1/);
  await app.captureState('takes-other-computer');
});

test('smoothing and baking', async ({ app, page }) => {
  await page.clock.install();
  await openTakes(app, page, [createTake(2), createTake(1)]);
  await connectComputer(page);
  await pressButton(page, 'Smooth Keyframes');
  await app.captureState('takes-smoothing-strength');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await pressButton(page, 'Apply');
  await app.captureState('takes-smoothing');
  await page.clock.runFor(1000);
  await pressButton(page, 'Bake to World');
  await page.clock.runFor(600);
  await app.captureState('takes-baking');
  await page.clock.runFor(1500);
  await app.captureState('takes-baked');
});

test('command failures', async ({ app, page }) => {
  await openTakes(app, page, [createTake(2), createTake(1)]);
  await connectComputer(page);
  await app.runInSimulator(({ addon }) => addon.failNextCommand('bake', 'no_keyframes'));
  await pressButton(page, 'Bake to World');
  await waitForText(page, 'has no keyframes');
  await app.captureState('takes-error');
  await app.setFault('Smooth, Bake time out');
  await pressButton(page, 'Bake to World');
  await waitForText(page, 'Retry Baking');
  await app.captureState('takes-timeout');
});
