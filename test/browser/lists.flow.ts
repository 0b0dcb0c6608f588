import { times } from 'remeda';

import { createStoredFiles, createStoredProfile, createStoredTake } from '../screens/storedRecords';
import { expect, test } from './fixtures';
import { swipeRowLeft } from './pageActions';

test('swiping a computer to the left deletes it after confirmation', async ({ app, page }) => {
  await app.open({ files: createStoredFiles([createStoredProfile()]) });

  await swipeRowLeft(page, /^Studio PC/);
  await page.getByLabel('Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Add your computer')).toBeVisible();
});

test('scrolling through 1,000 takes mounts only the rows near the screen', async ({ app, page }) => {
  const takes = times(1000, (index) => createStoredTake(1000 - index));
  await app.open({ route: '/takes', files: createStoredFiles([], takes) });
  const rows = page.getByRole('button', { name: /^Take \d+,/ });
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await rows.filter({ hasText: 'Take 850' }).count()).toBe(1);
  }).toPass({ intervals: [100] });

  await expect.poll(() => rows.count()).toBeLessThan(100);
});
