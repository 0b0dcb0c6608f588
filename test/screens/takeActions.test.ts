import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, fillField, pressButton, runAction } from './renderApp';
import { getTakeRow, renderTakes } from './renderTakes';
import { createStoredTake } from './storedRecords';

const COMMAND_TIMEOUT_MS = 3000;
const BAKE_DURATION_MS = 1000;

test('Play starts playback in Blender and opens Tracking', async () => {
  const { addon, getPathname } = await renderTakes();

  await pressButton('Play');

  expect(addon.scene.getState().playback).toMatchObject({ takeId: 'take-1', paused: false });
  expect(getPathname()).toBe('/tracking');
});

test('Play adds no second Tracking screen to the stack', async () => {
  const { getPathname } = await renderTakes({ route: '/tracking' });
  await pressButton('Play');

  await runAction(() => router.back());

  expect(getPathname()).toBe('/');
});

test('Play says that it needs a newer add-on than the connected one', async () => {
  await renderTakes({ addonOptions: { supportsExtension: false } });

  await pressButton('Play');

  expect(screen.getByRole('alert')).toHaveTextContent(/newer version/);
});

test('Use This Take marks that take as in use', async () => {
  await renderTakes({ takes: [createStoredTake(2), createStoredTake(1)] });
  await pressButton(/^Take 1,/);

  await pressButton('Use This Take');

  expect(screen.getByRole('button', { name: /In use/ })).toBe(getTakeRow(1));
});

test('Smooth Keyframes sends the chosen strength and flags the take', async () => {
  const { addon } = await renderTakes();
  await pressButton('Smooth Keyframes');
  await fireEvent(screen.getByRole('adjustable', { name: 'Smoothing strength' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await pressButton('Apply');

  expect(addon.getMessages('smooth')).toMatchObject([{ strength: 0.55 }]);
  expect(getTakeRow()).toHaveAccessibleName(/Smoothed/);
});

test('a running bake shows its progress and cannot be started again', async () => {
  await renderTakes();

  await pressButton('Bake to World');
  await advanceTime(BAKE_DURATION_MS / 2);

  expect(screen.getByRole('progressbar', { name: 'Baking' })).toHaveAccessibilityValue({ text: /^\d+%$/ });
  expect(screen.getByRole('button', { name: 'Bake to World' })).toBeDisabled();
});

test('a finished bake shows “Baked”', async () => {
  await renderTakes();

  await pressButton('Bake to World');
  await advanceTime(BAKE_DURATION_MS);

  expect(screen.getByText('Baked')).toBeVisible();
});

test('an error reply shows a toast and leaves the flags unchanged', async () => {
  const { addon } = await renderTakes();
  addon.failNextCommand('bake', 'no_keyframes');

  await pressButton('Bake to World');

  expect(screen.getByRole('alert')).toHaveTextContent(/no keyframes/);
  expect(screen.queryByText('Baked')).toBeNull();
});

test.each([
  ['toast', 'Retry'],
  ['take', 'Retry Baking'],
])('after a timeout, the button on the %s repeats the command', async (_location, label) => {
  const { addon } = await renderTakes();
  addon.ignoreNextCommand('bake');
  await pressButton('Bake to World');
  await advanceTime(COMMAND_TIMEOUT_MS);

  await pressButton(label);
  await advanceTime(BAKE_DURATION_MS);

  expect(screen.getByText('Baked')).toBeVisible();
});

test('Save to Blender completes a take whose stop command timed out', async () => {
  const takes = [createStoredTake(1, { status: 'failed', failureReason: 'disconnected', stopPending: true })];
  const { addon } = await renderTakes({ takes, isConnected: false });
  addon.ignoreNextCommand('rec');
  await pressButton('Connect to Studio PC');
  await advanceTime(COMMAND_TIMEOUT_MS);

  await pressButton('Save to Blender');

  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

describe('Rename', () => {
  async function renameTake(name: string) {
    await pressButton('Rename');
    await fillField('Name', name);
    await pressButton('Save');
  }

  test('a name of 100 code points reaches the list and Blender', async () => {
    const name = '🎬'.repeat(100);
    const { addon } = await renderTakes();

    await renameTake(name);

    expect(screen.getByText(name)).toBeVisible();
    expect(addon.getTakes()).toMatchObject([{ name }]);
  });

  test.each([
    ['a blank name', ' ', /Enter a name/],
    ['a name of 101 code points', 'x'.repeat(101), /100 characters/],
  ])('%s is refused', async (_description, name, expectedMessage) => {
    const { stores } = await renderTakes();

    await renameTake(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(stores.takes.all).toMatchObject([{ name: 'Take 1' }]);
  });
});

describe('Delete', () => {
  test.each([
    ['Delete from Blender Too', 0, 0],
    ['Delete from Phone Only', 0, 1],
    [null, 1, 1],
  ])('the choice %j leaves %d takes on the phone and %d in Blender', async (label, phoneCount, blenderCount) => {
    const { addon, services, stores } = await renderTakes();
    await pressButton('Delete');

    await runAction(() => services.dialogs.chooseOption(label));

    expect(stores.takes.all).toHaveLength(phoneCount);
    expect(addon.getTakes()).toHaveLength(blenderCount);
  });

  test('without a connection, it says that only the phone is affected', async () => {
    const { services } = await renderTakes({ isConnected: false });

    await pressButton('Delete');

    expect(services.dialogs.openDialog).toMatchObject({
      message: expect.stringContaining('only from this phone'),
      options: [{ label: 'Delete from Phone' }],
    });
  });
});
