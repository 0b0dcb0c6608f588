import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { DEFAULT_PHONE_MODEL } from '../../dev/phoneModels';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const DEV_SERVER_PORT = 8081;

/** Returns undefined, which selects Playwright's own browser, when there is no system Chromium. */
function findChromium() {
  const candidates = (process.env.PATH ?? '').split(path.delimiter).map((entry) => path.join(entry, 'chromium'));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

export default defineConfig({
  projects: [
    { name: 'flows', testMatch: '*.flow.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  outputDir: path.join(REPOSITORY_DIRECTORY, 'test-results'),
  reporter: 'list',
  // WebGL runs in software and uses every core.
  workers: 1,
  // The first test also waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: `http://localhost:${DEV_SERVER_PORT}`,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    viewport: { width: DEFAULT_PHONE_MODEL.width, height: DEFAULT_PHONE_MODEL.height },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--disable-lcd-text',
        '--font-render-hinting=none',
      ],
      env: { ...process.env, FONTCONFIG_FILE: path.join(__dirname, 'fonts.conf') },
    },
  },
  webServer: {
    command: `npm run dev -- --port ${DEV_SERVER_PORT}`,
    cwd: REPOSITORY_DIRECTORY,
    env: { BROWSER: 'none' },
    url: `http://localhost:${DEV_SERVER_PORT}/status`,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
