import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

export { expect };

/** Chromium's software renderer logs this when the simulated preview is read back from WebGL. */
const GRAPHICS_DRIVER_NOTICE = 'GPU stall due to ReadPixels';

/** A test that uses `app` fails on any console error, console warning or uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.text().includes(GRAPHICS_DRIVER_NOTICE)) return;
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });

    // Fast Refresh would draw its badge over the app whenever a file in the repository changes.
    await page.routeWebSocket(/localhost:\d+\/(hot|message)/, () => {});

    await runTest(new AppDriver(page));

    expect(consoleProblems).toEqual([]);
  },
});
