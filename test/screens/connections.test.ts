import { fireEvent, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { pressButton, renderApp, runAction, STUDIO_PROFILE } from './renderApp';
import { createStoredFiles, createStoredProfile, createStoredTake } from './storedRecords';

function performDeleteAction() {
  return fireEvent(screen.getByRole('button', { name: /^Studio PC/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('a row shows the name, the address and the time of the last connection', async () => {
  const lastConnectedAt = subHours(new Date(), 2).toISOString();

  await renderApp({ files: createStoredFiles([createStoredProfile({ lastConnectedAt })]) });

  expect(
    screen.getByRole('button', { name: 'Studio PC, 192.168.1.20:9000, Connected about 2 hours ago' }),
  ).toBeVisible();
});

test('the Delete action removes a computer after confirmation and keeps its takes', async () => {
  const { services, stores } = await renderApp({
    files: createStoredFiles([createStoredProfile()], [createStoredTake(1)]),
  });
  await performDeleteAction();

  await runAction(() => services.dialogs.chooseOption('Delete'));

  expect(screen.getByRole('heading', { name: 'Add your computer' })).toBeVisible();
  expect(stores.takes.all).toHaveLength(1);
});

test('cancelling the confirmation keeps the computer', async () => {
  const { services } = await renderApp({ profiles: [STUDIO_PROFILE] });
  await performDeleteAction();

  await runAction(() => services.dialogs.chooseOption(null));

  expect(screen.getByRole('button', { name: /^Studio PC/ })).toBeVisible();
});

test('“Open without connecting” ends the current connection and opens Tracking', async () => {
  const { stores, getPathname } = await renderApp({ files: createStoredFiles([createStoredProfile()]) });
  await runAction(() => stores.connection.connectProfile('studio'));

  await pressButton('Open without connecting');

  expect(getPathname()).toBe('/tracking');
  expect(stores.connection.state.status).toBe('idle');
});

test.each([
  ['Help', '/help'],
  ['Install the add-on', '/help'],
  ['Takes', '/takes'],
  ['Add computer', '/profile'],
  ['Detect', '/detect'],
])('%s opens %s', async (label, expectedPathname) => {
  const { getPathname } = await renderApp();

  await pressButton(label);

  expect(getPathname()).toBe(expectedPathname);
});
