import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { times } from 'remeda';

import { advanceTime, pressButton } from './renderApp';
import { getTakeRow, renderTakes } from './renderTakes';
import { createStoredTake } from './storedRecords';

test('says “No takes yet” without takes', async () => {
  await renderTakes({ takes: [] });

  expect(screen.getByRole('heading', { name: 'No takes yet' })).toBeVisible();
});

test('groups takes by day and file', async () => {
  const takes = [
    createStoredTake(5),
    createStoredTake(4, { fileName: 'street.blend' }),
    createStoredTake(3),
    createStoredTake(2, { startedAt: subDays(new Date(), 1).toISOString() }),
    createStoredTake(1, { startedAt: new Date(2020, 2, 5, 12).toISOString(), fileName: null }),
  ];

  await renderTakes({ takes });

  expect(screen.getAllByRole('heading').map((heading) => heading.children.join(''))).toEqual([
    'Today · rooftop.blend',
    'Today · street.blend',
    'Yesterday · rooftop.blend',
    'Mar 5, 2020',
  ]);
});

test.each([
  [8400, 202, '8.4 s, 202 frames · 24 FPS'],
  [59_960, 1440, '1 min 0 s, 1440 frames · 24 FPS'],
  [0, 1, '0.0 s, 1 frame · 24 FPS'],
])('a take of %d ms and %d frames reads “%s”', async (durationMs, frameCount, expectedText) => {
  await renderTakes({ takes: [createStoredTake(1, { durationMs, frameCount })] });

  expect(getTakeRow()).toHaveAccessibleName(expectedText, { exact: false });
});

test.each([
  ['disconnected', 'connection dropped'],
  ['backgrounded', 'app in background'],
  ['appClosed', 'app closed'],
  ['trackingStopped', 'tracking stopped'],
  ['stoppedInBlender', 'stopped in Blender'],
  ['timeout', 'no answer'],
] as const)('a take that failed with reason %s says “%s”', async (failureReason, expectedText) => {
  await renderTakes({ takes: [createStoredTake(1, { status: 'failed', failureReason })] });

  expect(screen.getByText(`Failed: ${expectedText}`)).toBeVisible();
});

test('mounts only the first rows of 1,000 takes', async () => {
  await renderTakes({ takes: times(1000, (index) => createStoredTake(1000 - index)) });

  expect(screen.getAllByRole('button', { name: /^Take \d+,/ }).length).toBeLessThan(50);
});

test('a take can be starred without a connection', async () => {
  await renderTakes({ isConnected: false });

  await pressButton('Star Take 1');

  expect(screen.getByRole('button', { name: 'Star Take 1' })).toBeSelected();
});

test.each([
  ['another computer', { profileId: 'laptop' }, /recorded on Laptop/],
  ['another file', { fileName: 'street.blend' }, /is in street.blend/],
  ['the open file', {}, /no longer in the Blender file/],
  ['a recording without saved frames', { actionName: '', frameCount: 0 }, /None of this take’s frames/],
])('a take from %s that Blender lacks says so', async (_description, overrides, expectedText) => {
  await renderTakes({ takes: [createStoredTake(1, overrides)], takesInBlender: [] });

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

test('without a connection, only the actions that need Blender are disabled', async () => {
  await renderTakes({ isConnected: false });

  const disabledLabels = screen.getAllByRole('button', { disabled: true }).map(({ props }) => props.accessibilityLabel);
  expect(disabledLabels).toEqual(['Play', 'Use This Take', 'Smooth Keyframes', 'Bake to World']);
});

test('one tap connects to the computer that was used last', async () => {
  await renderTakes({ isConnected: false });

  await pressButton('Connect to Studio PC');

  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

test('Preflight that was opened from Takes continues to Takes', async () => {
  const { addon, getPathname } = await renderTakes({ isConnected: false });
  addon.stop();
  await pressButton('Connect to Studio PC');
  await pressButton('Run Preflight');
  addon.start();
  await advanceTime(5000);

  await pressButton('Continue');

  expect(getPathname()).toBe('/takes');
});
