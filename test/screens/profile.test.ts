import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, fillField, pressButton, renderApp, runAction, STUDIO_PROFILE } from './renderApp';

async function renderNewProfile(host: string) {
  const app = await renderApp({ route: '/profile' });
  await fillField('Name', 'Desk');
  await fillField('IP address', host);
  return app;
}

async function renderExistingProfile() {
  const app = await renderApp({ profiles: [STUDIO_PROFILE] });
  await pressButton('Edit Studio PC');
  return app;
}

test('Save lists the new computer with its cleaned address', async () => {
  await renderNewProfile(' 192,168,1,20 ');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Desk, 192.168.1.20:9000, Never connected' })).toBeVisible();
});

test('a double tap on Save adds one computer', async () => {
  const { stores } = await renderNewProfile('192.168.1.20');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
  });

  expect(stores.profiles.all).toHaveLength(1);
});

test('the port of a pasted address moves to the Port field', async () => {
  await renderNewProfile('192.168.1.20:9100');

  expect(screen.getByLabelText('IP address')).toHaveDisplayValue('192.168.1.20');
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('9100');
});

test('Save shows the errors of all fields at once', async () => {
  await renderApp({ route: '/profile' });
  await fillField('IP address', '256.1.1.1:65535');

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /Enter a name/ })).toBeVisible();
  expect(screen.getByRole('alert', { name: /255 or less/ })).toBeVisible();
  expect(screen.getByRole('alert', { name: /WebSocket also needs/ })).toBeVisible();
});

test('an error is announced to VoiceOver with the name of its field', async () => {
  await renderNewProfile('192.168.01.20');

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringMatching(/^IP address.*leading zero/),
    { queue: true },
  );
});

test('choosing UDP clears the error of port 65535', async () => {
  await renderNewProfile('192.168.1.20:65535');
  await pressButton('Save');

  await pressButton('UDP', 'radio');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a public address shows a warning while it is entered', async () => {
  await renderNewProfile('203.0.113.7');

  expect(screen.getByRole('alert')).toHaveTextContent(/public address/);
});

test('a public address can be saved', async () => {
  const { stores } = await renderNewProfile('203.0.113.7');

  await pressButton('Save');

  expect(stores.profiles.all).toMatchObject([{ host: '203.0.113.7' }]);
});

test('a detected computer fills in the address and keeps the typed name', async () => {
  await renderNewProfile('');
  await pressButton('Detect');
  await advanceTime(2000);

  await pressButton(/^Studio PC/);

  expect(screen.getByLabelText('IP address')).toHaveDisplayValue('192.168.1.20');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk');
});

test('Save changes an existing computer without adding another', async () => {
  const { stores } = await renderExistingProfile();
  await pressButton('WebSocket', 'radio');

  await pressButton('Save');

  expect(stores.profiles.all).toMatchObject([{ name: 'Studio PC', transport: 'ws' }]);
});

test('deleting an edited computer closes the form without a second question', async () => {
  const { services } = await renderExistingProfile();
  await fillField('Name', 'Desk');
  await pressButton('Delete Computer');

  await runAction(() => services.dialogs.chooseOption('Delete'));

  expect(screen.getByRole('heading', { name: 'Add your computer' })).toBeVisible();
  expect(services.dialogs.openDialog).toBeNull();
});

test('Cancel closes an unchanged form without a question', async () => {
  const { getPathname } = await renderExistingProfile();

  await pressButton('Cancel');

  expect(getPathname()).toBe('/');
});

test('typed text stays when the operator declines to discard it', async () => {
  const { services } = await renderNewProfile('192.168');
  await pressButton('Cancel');

  await runAction(() => services.dialogs.chooseOption(null));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk');
});

test('Discard closes the form without saving', async () => {
  const { services } = await renderNewProfile('192.168.1.20');
  await pressButton('Cancel');

  await runAction(() => services.dialogs.chooseOption('Discard'));

  expect(screen.getByRole('heading', { name: 'Add your computer' })).toBeVisible();
});
