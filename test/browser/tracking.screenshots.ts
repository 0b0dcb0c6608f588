import type { Page } from '@playwright/test';

import type { FaultName } from '../../dev/faults';
import { test as appTest } from './fixtures';
import { pressButton, waitForText } from './pageActions';
import { openLiveTracking, tapPreview } from './trackingActions';

/** After the phone is turned, the camera eases back to level, and then the preview is drawn. */
const ROTATION_DURATION_MS = 1500;

const test = appTest.extend<{ captureState: (name: string) => Promise<void> }>({
  captureState: ({ app, page }, runTest) =>
    runTest(async (name) => {
      const { width, height } = page.viewportSize();
      await app.captureState(`tracking-${name}`, [width > height ? 'landscape' : 'portrait']);
      await page.setViewportSize({ width: height, height: width });
      await page.waitForTimeout(ROTATION_DURATION_MS);
      await app.captureState(`tracking-${name}`, [width > height ? 'portrait' : 'landscape']);
    }),
});

/** Keeps a state that a timeout would end on screen, by ignoring each later timeout of 1 s or more. */
function suspendTimeouts(page: Page) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs = 0) => (delayMs < 1000 ? setTimeout(callback, delayMs) : 0);
  });
}

/** Each row is a fault, the text that shows it, and the screenshot's name. */
const FAULT_STATES: Record<string, [FaultName, string, string][]> = {
  'tracking diagnostics': [
    ['Low light', 'low light', 'low-light'],
    ['Moving too fast', 'moving too fast', 'too-fast'],
    ['Initializing', 'Starting tracking', 'initializing'],
    ['Interrupted', 'Tracking paused', 'interrupted'],
  ],
  'scene diagnostics': [
    ['Camera hidden', 'hidden in Blender', 'camera-hidden'],
    ['No 3D view', 'Open a 3D Viewport', 'no-3d-view'],
    ['Control paused', 'Paused in Blender', 'paused'],
    ['No scene camera', 'Add one to start', 'no-camera'],
  ],
  'connection diagnostics': [
    ['Not responding', 'not responding on port', 'not-responding'],
    ['Different network', 'Different network', 'different-network'],
    ['Wi-Fi off', 'Wi-Fi off', 'wifi-off'],
    ['Add-on stopped', 'Lost', 'lost'],
  ],
  'add-on states': [
    ['Older add-on (UDP)', 'This add-on has no preview', 'live-udp'],
    ['Busy', 'Another phone', 'busy'],
  ],
};

for (const [title, states] of Object.entries(FAULT_STATES)) {
  test(title, async ({ app, page, captureState }) => {
    await openLiveTracking(app, page);
    for (const [fault, text, name] of states) {
      await app.setFault(fault);
      await waitForText(page, text);
      await captureState(name);
      await app.setFault(fault, false);
    }
  });
}

test('live controls', async ({ app, page, captureState }) => {
  await openLiveTracking(app, page);
  await captureState('live');
  for (const dial of ['Focus', 'Iris', 'Lens']) {
    await pressButton(page, new RegExp(`^${dial},`));
    await captureState(`dial-${dial.toLowerCase()}`);
  }
  await pressButton(page, /^Lens,/);
  await page.getByRole('switch', { name: 'Move' }).click();
  await app.runInSimulator(({ motion }) => void Object.assign(motion, { rollDegrees: 4, tiltDegrees: 3 }));
  await captureState('joysticks');
});

test('picture formats', async ({ app, page, captureState }) => {
  await openLiveTracking(app, page);
  await app.setFault('Vertical render');
  await page.getByRole('switch', { name: 'Rotation Only' }).click();
  await app.runInSimulator(({ addon }) => addon.updateScene({ cameraName: 'Shot 042 crane over the courtyard' }));
  await captureState('vertical-render');
  await app.setFault('Reduce Transparency');
  await pressButton(page, 'Show phone camera');
  await captureState('phone-camera-reduce-transparency');
});

test('a linked camera', async ({ app, page, captureState }) => {
  await openLiveTracking(app, page);
  await app.runInSimulator(({ addon }) => addon.updateScene({ cameraIssue: 'not_editable' }));
  await waitForText(page, 'linked from another file');
  await captureState('linked-camera');
});

test('the other landscape', async ({ app, page }) => {
  await openLiveTracking(app, page, { layout: 'landscape' });
  await app.runInSimulator(({ services }) => services.display.rotateDevice('landscape-left'));
  await page.waitForTimeout(ROTATION_DURATION_MS);
  await page.getByRole('switch', { name: 'Hold' }).hover();
  await page.mouse.down();
  await app.captureState('tracking-landscape-left-hold', ['landscape']);
});

test('panels', async ({ app, page, captureState }) => {
  await openLiveTracking(app, page);
  await pressButton(page, /^Camera,/);
  await captureState('cameras');
  await pressButton(page, 'Close Cameras');
  await pressButton(page, 'Settings');
  await page.getByRole('slider', { name: 'Smoothing' }).click({ position: { x: 100, y: 42 } });
  await waitForText(page, 'Handheld (modified)');
  for (const tab of ['Motion', 'Lens', 'Recording']) {
    await page.getByRole('radio', { name: tab }).click();
    await captureState(`settings-${tab.toLowerCase()}`);
  }
  await page.getByRole('radio', { name: 'Guides' }).click();
  for (const guide of ['Thirds', 'Safe Areas', '2.39']) await pressButton(page, guide);
  await captureState('settings-guides');
  await pressButton(page, 'Close Settings');
  await captureState('guides');
});

test('focus reticle', async ({ app, page, captureState }) => {
  await openLiveTracking(app, page);
  await suspendTimeouts(page);
  await tapPreview(page);
  await waitForText(page, '5.0 m');
  await captureState('focused');
  await app.setFault('Nothing to focus on');
  await tapPreview(page);
  await waitForText(page, 'Nothing there');
  await captureState('nothing-to-focus');
});

test('playback', async ({ app, page, captureState }) => {
  await openLiveTracking(app, page);
  await pressButton(page, 'Record');
  await waitForText(page, /^00:00:(?!0[0-2])/);
  await pressButton(page, 'Stop recording');
  await waitForText(page, 'Take 1 saved');
  await pressButton(page, 'Takes');
  await pressButton(page, 'Play');
  await waitForText(page, 'Back to Live');
  await captureState('playback');
});

test('saving', async ({ app, page, captureState }) => {
  await openLiveTracking(app, page);
  await pressButton(page, 'Record');
  await waitForText(page, /^00:00:(?!00)/);
  await suspendTimeouts(page);
  await app.runInSimulator(({ addon }) => addon.ignoreNextCommand('rec'));
  await pressButton(page, 'Stop recording');
  await captureState('saving');
});

// The orientation is locked from the countdown to the end of the take.
for (const layout of ['portrait', 'landscape'] as const) {
  test(`recording in ${layout}`, async ({ app, page }) => {
    await openLiveTracking(app, page, { layout });
    await pressButton(page, 'Record');
    await app.captureState('tracking-recording', [layout]);
  });

  test(`countdown in ${layout}`, async ({ app, page }) => {
    await openLiveTracking(app, page, { layout });
    await pressButton(page, /^FPS,/);
    await page.getByRole('switch', { name: 'Countdown' }).click();
    await pressButton(page, 'Close Settings');
    await suspendTimeouts(page);
    await pressButton(page, 'Record');
    await app.captureState('tracking-countdown', [layout]);
  });
}

test('a failed take', async ({ app, page, captureState }) => {
  await openLiveTracking(app, page);
  await pressButton(page, 'Record');
  await suspendTimeouts(page);
  await app.setFault('Add-on stopped');
  await waitForText(page, 'Add-on closed connection');
  await captureState('reconnecting-take-failed');
});

test('back from the background', async ({ app, page, captureState }) => {
  await openLiveTracking(app, page);
  await suspendTimeouts(page);
  for (const fault of ['In background', 'Relocalizing', 'Not responding'] as const) await app.setFault(fault);
  await app.setFault('In background', false);
  await waitForText(page, 'Connecting');
  await captureState('connecting-after-background');
});

test('approval', async ({ app, page, captureState }) => {
  await openLiveTracking(app, page);
  await app.setFault('Waiting for approval');
  await waitForText(page, 'Press Allow');
  await captureState('waiting-for-approval');
  await app.runInSimulator(({ addon }) => addon.denyDevice());
  await waitForText(page, 'Blender denied');
  await captureState('denied');
});

test('blocking cards', async ({ app, page, captureState }) => {
  await app.open({ route: '/tracking', faults: ['Camera not asked'] });
  await waitForText(page, 'Track with the camera');
  await captureState('camera-not-asked');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Offline');
  await captureState('offline');
  await app.runInSimulator((simulator) => simulator.failTrackingSession());
  await captureState('session-failed');
});

for (const [fault, text, name] of [
  ['Camera denied', 'Camera access is off', 'camera-denied'],
  ['AR unsupported', 'can’t track', 'ar-unsupported'],
] as const) {
  test(fault, async ({ app, page, captureState }) => {
    await app.open({ route: '/tracking', faults: [fault] });
    await waitForText(page, text);
    await captureState(name);
  });
}
