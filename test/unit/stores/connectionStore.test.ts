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
