import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressButton, renderApp, runAction, STUDIO_PROFILE } from './renderApp';
import { createStoredFiles, createStoredTake } from './storedRecords';

afterEach(() => jest.restoreAllMocks());

describe('a notice', () => {
  async function renderNotice() {
    const { stores } = await renderApp();
    await runAction(() => stores.notices.showNotice({ kind: 'success', title: 'Take 1 saved', message: '97 frames' }));
  }

  test('is announced to VoiceOver', async () => {
    await renderNotice();

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Take 1 saved. 97 frames', {
      queue: true,
    });
  });

  test('disappears by itself', async () => {
    await renderNotice();

    await advanceTime(5000);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a storage issue', () => {
  async function renderFailedWrite(route = '/') {
    const app = await renderApp({ route });
    app.services.files.writeError = new Error('No space left on device');
    await runAction(() => app.stores.profiles.createProfile(STUDIO_PROFILE));
    return app;
  }

  test.each([
    ['{', /Your computers and take list couldn’t be read/],
    ['{"version":99}', /Update the app to get your computers and take list back/],
    ['{"version":1,"data":[{}]}', /Part of your computers and take list was skipped/],
  ])('is reported once for two files that contain %s', async (text, expectedMessage) => {
    await renderApp({ files: { 'profiles.json': text, 'takes.json': text } });

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('can be dismissed', async () => {
    await renderApp({ files: { 'takes.json': '{' } });

    await pressButton('Dismiss');

    expect(screen.queryByText('Couldn’t load saved data')).toBeNull();
  });

  test('ends when Retry succeeds in writing', async () => {
    const { services } = await renderFailedWrite();
    services.files.writeError = null;

    await pressButton('Retry saving');

    expect(services.files.contents.get('profiles.json')).toContain('Studio PC');
    expect(screen.queryByText('Couldn’t save on this phone')).toBeNull();
  });

  test('stays when Retry fails too', async () => {
    await renderFailedWrite();

    await pressButton('Retry saving');

    expect(screen.getByRole('alert')).toHaveTextContent('Still couldn’t save');
    expect(screen.getByRole('button', { name: 'Retry saving' })).toBeVisible();
  });

  test('is a toast on Tracking', async () => {
    await renderFailedWrite('/tracking');

    expect(screen.getByRole('alert', { name: /Couldn’t save on this phone/ })).toBeOnTheScreen();
  });
});

test('turning on Reduce Transparency removes the material from every glass control', async () => {
  const { services } = await renderApp({ route: '/tracking' });
  const countMaterials = () => screen.container.queryAll(({ type }) => /Glass|Blur/.test(type)).length;
  const initialCount = countMaterials();

  await runAction(() => services.accessibility.setPreferences({ reduceTransparency: true }));

  expect(initialCount).toBeGreaterThan(0);
  expect(countMaterials()).toBe(0);
});

test('an unknown route leads back to Connections', async () => {
  const { getPathname } = await renderApp({ route: '/unknown' });

  await pressButton('Go to Connections');

  expect(getPathname()).toBe('/');
});

test('Try Again recovers from an error in rendering', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp({ files: createStoredFiles([], [createStoredTake(1, { hasThumbnail: true })]) });
  const getImageUri = jest.spyOn(services.files, 'getImageUri').mockImplementation(() => {
    throw new Error('The storage directory is missing');
  });
  await pressButton('Takes');
  getImageUri.mockRestore();

  await pressButton('Try Again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test.each([
  ['Setup', /Phone Camera tab/],
  ['Troubleshooting', 'Firewall'],
  ['Privacy', 'Nothing is collected'],
])('Help shows the topic %s', async (topic, expectedText) => {
  await renderApp({ route: '/help' });

  await pressButton(topic, 'radio');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('Help shows the app version', async () => {
  await renderApp({ route: '/help' });

  expect(screen.getByText('Phone Motion Tracker 1.0.0')).toBeVisible();
});
