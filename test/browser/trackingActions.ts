import { expect, type Page } from '@playwright/test';

import { createStoredFiles, createStoredProfile } from '../screens/storedRecords';
import type { AppDriver } from './appDriver';
import { pressButton } from './pageActions';

/** Goes through Preflight to Tracking, with a saved computer. */
export async function openLiveTracking(app: AppDriver, page: Page, options?: Parameters<AppDriver['open']>[0]) {
  await app.open({ files: createStoredFiles([createStoredProfile()]), ...options });
  await pressButton(page, /^Studio PC/);
  await expect(page.getByText(/Answered on port/)).toBeVisible();
  await pressButton(page, 'Continue');
  await waitForBlenderPreview(page);
}

export function waitForBlenderPreview(page: Page) {
  return expect(page.getByRole('img', { name: 'Blender preview' })).toBeVisible();
}

export function tapPreview(page: Page) {
  return page.getByRole('img', { name: /preview$/ }).click();
}
