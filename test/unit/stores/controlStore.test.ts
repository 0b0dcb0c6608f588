import { advanceTime, createFixture, createLiveFixture, launchApp, UDP_PROFILE } from './storeFixture';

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

test('control is released after the reconnect when Tracking closed during an outage', async () => {
  const { connection, services, tracker } = await createLiveFixture(UDP_PROFILE);
  services.sockets.dropFilter = () => true;
  await advanceTime(5000);
  tracker.setScreenState('closed');

  services.sockets.dropFilter = null;
  await advanceTime(2000);

  expect(connection.scene.controlOwner).toBe('none');
});

test('control that outlasted an app kill is released in Preflight', async () => {
  const { dispose, profile, services } = await createLiveFixture();
  dispose();
  const { connection, preflight } = await launchApp(services);

  preflight.runChecks(profile.id);
  await advanceTime(1000);

  expect(connection.scene.controlOwner).toBe('none');
});
