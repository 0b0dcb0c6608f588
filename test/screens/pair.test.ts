import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillField, pressButton, renderApp, renderConnectedApp, runAction, type RenderedApp } from './renderApp';
import { createStoredFiles, createStoredProfile } from './storedRecords';

const LINK =
  '/pair?host=192.168.1.20&port=9000&name=Ana%27s%20Mac%20%26%20%F0%9F%8E%A5%20%232%2B&computerId=mac&code=123';

function scanCode({ addon }: RenderedApp) {
  return runAction(() => router.navigate({ pathname: '/pair', params: addon.getPairingParameters() }));
}

test('a link on a cold start asks before it saves or sends anything', async () => {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValueOnce(`phonemotiontracker:/${LINK}`);

  const { addon, stores } = await renderApp({ route: null });

  expect(screen.getByText("Ana's Mac & 🎥 #2+")).toBeVisible();
  expect(stores.profiles.all).toEqual([]);
  expect(addon.getMessages('hello')).toEqual([]);
});

test('declining after a cold start shows Connections', async () => {
  await renderApp({ route: LINK });

  await pressButton('Not Now');

  expect(screen.getByRole('heading', { name: 'Add your computer' })).toBeVisible();
});

test('Pair passes Preflight without approval in Blender', async () => {
  await scanCode(await renderApp({ addonOptions: { requiresApproval: true } }));

  await pressButton('Pair');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('Run Again passes after the single-use code has been used', async () => {
  await scanCode(await renderApp({ addonOptions: { requiresApproval: true } }));
  await pressButton('Pair');

  await pressButton('Run Again');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('pairing a saved computer at a new address updates its profile', async () => {
  const files = createStoredFiles([createStoredProfile({ host: '192.168.1.99', computerId: 'mac' })]);
  const { stores } = await renderApp({ route: LINK, files });

  await pressButton('Pair');

  expect(stores.profiles.all).toMatchObject([{ name: 'Studio PC', host: '192.168.1.20' }]);
});

test('pairing on top of Tracking closes it, so that Preflight takes no control', async () => {
  const app = await renderConnectedApp();
  await scanCode(app);

  await pressButton('Pair');

  expect(app.getPathname()).toBe('/preflight');
  expect(app.stores.tracker.isScreenOpen).toBe(false);
});

test('declining on top of Tracking returns to it', async () => {
  const app = await renderConnectedApp();
  await scanCode(app);

  await pressButton('Not Now');

  expect(app.getPathname()).toBe('/tracking');
});

test('pairing on top of a changed form continues once its text is discarded', async () => {
  const app = await renderApp({ route: '/profile' });
  await fillField('Name', 'Desk');
  await scanCode(app);
  await pressButton('Pair');

  await runAction(() => app.services.dialogs.chooseOption('Discard'));

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test.each([
  ['no parameters', '/pair'],
  ['a public host', LINK.replace('192.168.1.20', '203.0.113.7')],
  ['no code', LINK.replace('&code=123', '')],
])('a link with %s is refused', async (_description, route) => {
  await renderApp({ route });

  expect(screen.getByRole('heading', { name: 'This code can’t be used' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Pair' })).toBeNull();
});
