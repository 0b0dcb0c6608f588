import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../scripts/support/blenderProcess';
import { BlenderSession } from '../../scripts/support/blenderSession';
import { createStoredFiles, createStoredProfile } from '../screens/storedRecords';
import type { AppDriver } from './appDriver';
import { test as appTest, expect } from './fixtures';
import { pressButton, waitForText } from './pageActions';

/** `blender` is a real, windowed Blender with the add-on's server on loopback. */
export const test = appTest.extend<{ blender: BlenderSession }>({
  blender: async ({ page }, runTest) => {
    const blender = await BlenderSession.start({ windowed: true });
    await runTest(blender);
    // An open page would log each failed attempt to reconnect.
    await page.close();
    await blender.close();
  },
});

/** Also draws the scene once, because compiling its shaders stalls Blender past the app's connect timeout. */
export function buildDemoScene(blender: BlenderSession, shadingType: 'SOLID' | 'RENDERED') {
  return blender.runPython(
    `
    import runpy
    runpy.run_path(script_path)["build_scene"](shading_type)
    with bpy.context.temp_override(window=bpy.context.window_manager.windows[0]):
        bpy.ops.wm.redraw_timer(type="DRAW_WIN_SWAP", iterations=1)
    `,
    {
      script_path: path.join(REPOSITORY_DIRECTORY, 'scripts/build_demo_scene.py'),
      shading_type: shadingType,
    },
  );
}

/** Opens Tracking in landscape, after pressing Allow in Blender. */
export async function connectToBlender(app: AppDriver, page: Page, blender: BlenderSession) {
  await app.open({ layout: 'landscape', files: createStoredFiles([createStoredProfile(blender.address)]) });
  await pressButton(page, /^Studio PC/);
  await expect.poll(() => blender.approveDevice()).toBe(true);
  await waitForText(page, /Answered on port/);
  await pressButton(page, 'Continue');
}
