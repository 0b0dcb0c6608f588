import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp, runAction, STUDIO_PROFILE } from '../screens/renderApp';

test('a fresh install shows an empty list with “Add your computer”', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Add your computer' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});

test('saving the host 192.168.1 shows an inline error and saves nothing', async () => {
  const { services } = await renderApp({ route: '/profile' });
  await fillField('Name', 'Studio PC');
  await fillField('IP address', '192.168.1');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/four numbers/);
  expect([...services.files.contents.keys()]).toEqual([]);
});

test('Preflight passes every check, shows the network name and enables Continue', async () => {
  await renderApp({ profiles: [STUDIO_PROFILE] });

  await pressButton(/^Studio PC/);

  expect(screen.getAllByLabelText(/, passed, /)).toHaveLength(5);
  expect(screen.getByText('Studio 5G')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('a frame rate mismatch warns and leaves Continue enabled', async () => {
  const { stores } = await renderApp({ profiles: [STUDIO_PROFILE], addonOptions: { sceneFps: 24 } });
  await runAction(() => stores.settings.setOptions({ recordFps: 30 }));

  await pressButton(/^Studio PC/);

  expect(screen.getByLabelText(/^Frame rate, warning, .*24 FPS.*30/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});
