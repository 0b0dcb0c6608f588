import type { Page } from '@playwright/test';

import { expect } from './fixtures';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Screens under the top one stay in the page, hidden. */
export function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function swipeRowLeft(page: Page, name: RegExp) {
  await page.getByRole('button', { name }).hover({ position: { x: 250, y: 30 } });
  await page.mouse.down();
  const { y } = (await page.getByRole('button', { name }).boundingBox()) ?? { y: 0 };
  await page.mouse.move(60, y + 30, { steps: 12 });
  await page.mouse.up();
}
