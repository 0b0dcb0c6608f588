import { NO_WIFI_STATUS } from '../../fakes/fakeNetwork';
import { advanceTime, createFixture, createLiveFixture } from './storeFixture';

test('connecting records the time and the computer in the profile', async () => {
  const { addon, connection } = await createLiveFixture();

  expect(connection.profile).toMatchObject({
    lastConnectedAt: expect.any(String),
    computerId: addon.options.computerId,
  });
});

test('deleting the connected profile closes its sockets', async () => {
  const { profile, profiles, services } = await createLiveFixture();

  profiles.deleteProfile(profile.id);

  expect(services.sockets.openSocketCount).toBe(0);
});

test('an unanswered host on another subnet is a different network', async () => {
  const { connection, profile } = await createFixture({ profileFields: { host: '10.0.0.5' } });

  connection.connectProfile(profile.id);
  await advanceTime(4000);

  expect(connection.issue).toBe('differentNetwork');
});

test('an add-on that closes on a hotspot is not reported as Wi-Fi off', async () => {
  const { addon, connection, profile, services } = await createFixture();
  services.network.setStatus(NO_WIFI_STATUS);
  connection.connectProfile(profile.id);
  await advanceTime(100);

  addon.stop();
  await advanceTime(100);

  expect(connection.issue).toBe('closedByAddon');
});

test('Preflight takes no control', async () => {
  const { connection, preflight, profile } = await createFixture();

  preflight.runChecks(profile.id);
  await advanceTime(1000);

  expect(connection.scene.controlOwner).toBe('none');
});

test('a reconnect resumes the same pose stream', async () => {
  const { addon } = await createLiveFixture();

  addon.stop();
  addon.start();
  await advanceTime(2000);

  const [firstRequest, secondRequest] = addon.getMessages('acquire_control');
  expect(secondRequest.streamId).toBe(firstRequest.streamId);
});

test('reopening Tracking starts a new pose stream', async () => {
  const { addon, tracker } = await createLiveFixture();

  tracker.setScreenState('closed');
  tracker.setScreenState('visible');
  await advanceTime(500);

  const [firstRequest, secondRequest] = addon.getMessages('acquire_control');
  expect(secondRequest.streamId).not.toBe(firstRequest.streamId);
});

test.each([
  ['closed', 'none'],
  ['covered', 'self'],
])('with Tracking %s, the control owner is %s', async (screenState, expectedOwner) => {
  const { connection, tracker } = await createLiveFixture();

  tracker.setScreenState(screenState);
  await advanceTime(500);

  expect(connection.scene.controlOwner).toBe(expectedOwner);
});
