import { expect, test } from './fixtures';
import { pressButton, waitForText } from './pageActions';

test('a first launch leads to a smoothed, baked take', async ({ app, page }) => {
  await app.open();

  await test.step('add a computer', async () => {
    await pressButton(page, 'Enter address');
    await page.getByRole('textbox', { name: 'Name' }).fill('Studio PC');
    await page.getByRole('textbox', { name: 'IP address' }).fill('192.168.1.20');
    await pressButton(page, 'Save');
  });
  await test.step('pass Preflight', async () => {
    await pressButton(page, /^Studio PC/);
    await pressButton(page, 'Continue');
  });
  await test.step('record', async () => {
    await app.setFault('On a tripod', false);
    await pressButton(page, 'Record');
    await pressButton(page, 'Stop recording');
    await waitForText(page, 'Take 1 saved');
  });
  await test.step('smooth and bake', async () => {
    await pressButton(page, 'Takes');
    await pressButton(page, 'Smooth Keyframes');
    await pressButton(page, 'Apply');
    await pressButton(page, 'Bake to World');
  });

  await expect(page.getByRole('button', { name: /^Take 1, .*Smoothed, Baked$/ })).toBeVisible();
  expect(await app.runInSimulator(({ addon }) => addon.getTakes())).toMatchObject([
    { name: 'Take 1', smoothingStrength: 0.5, baked: true },
  ]);
});
