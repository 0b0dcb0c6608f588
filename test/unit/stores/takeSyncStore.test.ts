import { FakeAddon } from '../../fakes/addon/fakeAddon';
import { advanceTime, createLiveFixture, launchApp, PROFILE_FIELDS, UDP_PROFILE } from './storeFixture';

/** The open take has 49 keys at 24 FPS. */
async function createRecordingFixture(options = {}) {
  const fixture = await createLiveFixture(options);
  fixture.recording.startRecording();
  await fixture.emitSamples(2.02);
  return fixture;
}

test('resends exactly the poses that an outage lost', async () => {
  const { addon, emitSamples, recording, services } = await createRecordingFixture(UDP_PROFILE);
  services.sockets.dropFilter = () => true;
  await emitSamples(1.5);
  services.sockets.dropFilter = null;

  recording.stopRecording();
  await advanceTime(1000);

  expect(addon.getMessages('pose').filter((pose) => pose.takeId)).toHaveLength(90);
});

test.each([
  ['disconnected', ({ addon }) => addon.stop()],
  ['backgrounded', ({ services }) => services.appState.setForeground(false)],
  ['trackingStopped', ({ services }) => services.tracker.emitSessionEvent({ type: 'failed', message: 'sensor' })],
  ['stoppedInBlender', ({ addon }) => addon.interruptTake()],
])('fails the open take as %s', async (failureReason, interruptTake) => {
  const fixture = await createRecordingFixture();

  interruptTake(fixture);
  await advanceTime(500);

  expect(fixture.takes.all[0]).toMatchObject({ status: 'failed', failureReason });
});

test('completes a backgrounded take on return', async () => {
  const { services, takes } = await createRecordingFixture();
  services.appState.setForeground(false);
  await advanceTime(20_000);

  services.appState.setForeground(true);
  await advanceTime(1000);

  expect(takes.all[0]).toMatchObject({ status: 'failed', frameCount: 49, stopPending: false });
});

test('reconciles a take after an app kill', async () => {
  const { dispose, profile, services } = await createRecordingFixture();
  dispose();

  const { connection, takes } = await launchApp(services);
  connection.connectProfile(profile.id);
  await advanceTime(1000);

  expect(takes.all[0]).toMatchObject({ status: 'failed', failureReason: 'appClosed', frameCount: 49 });
});

test('a take that was stopped just before a disconnect is saved after the reconnect', async () => {
  const { recording, services, takes } = await createRecordingFixture(UDP_PROFILE);
  services.sockets.dropFilter = () => true;
  recording.stopRecording();
  await advanceTime(6000);

  services.sockets.dropFilter = null;
  await advanceTime(6000);

  expect(takes.all[0]).toMatchObject({ status: 'saved', failureReason: null, frameCount: 49 });
});

test('Retry saves a take whose stop command timed out', async () => {
  const { addon, notices, recording, takes } = await createRecordingFixture();
  addon.ignoreNextCommand('rec');
  recording.stopRecording();
  await advanceTime(3100);

  notices.latestNotice.onRetry();
  await advanceTime(500);

  expect(takes.all[0].status).toBe('saved');
});

test('stops resending when no resent pose arrives', async () => {
  const { emitSamples, recording, services, takes } = await createRecordingFixture(UDP_PROFILE);
  services.sockets.dropFilter = ({ text }) => text.includes('"pose"');
  await emitSamples(0.1);

  recording.stopRecording();
  await advanceTime(15_000);

  expect(takes.all[0]).toMatchObject({ failureReason: 'timeout', stopPending: true });
});

test('an offline rename reaches Blender after the reconnect', async () => {
  const { addon, recordTake, review } = await createLiveFixture();
  const take = await recordTake(1);
  addon.stop();
  await advanceTime(100);
  await review.renameTake(take.id, 'Push in');

  addon.start();
  await advanceTime(5000);

  expect(addon.getTakes()[0].name).toBe('Push in');
});

describe('a take that is still resending poses', () => {
  async function createSavingFixture() {
    const fixture = await createRecordingFixture(UDP_PROFILE);
    fixture.services.sockets.dropFilter = () => true;
    await fixture.emitSamples(1);
    fixture.services.sockets.dropFilter = null;
    fixture.recording.stopRecording();
    return fixture;
  }

  test('is saved whole when Tracking closes', async () => {
    const { takes, tracker } = await createSavingFixture();

    tracker.setScreenState('closed');
    await advanceTime(1000);

    expect(takes.all[0]).toMatchObject({ status: 'saved', frameCount: 73 });
  });

  test('gets its new name in Blender once it is saved', async () => {
    const { addon, review, takes } = await createSavingFixture();
    addon.failNextCommand('rename_take', 'take_not_found');

    void review.renameTake(takes.all[0].id, 'Push in');
    await advanceTime(1000);

    expect(addon.getTakes()[0].name).toBe('Push in');
  });

  test('is not announced as saved after it is deleted', async () => {
    const { notices, takes } = await createSavingFixture();

    takes.deleteTake(takes.all[0].id);
    await advanceTime(1000);

    expect(notices.latestNotice).toBeNull();
  });
});

test('a pending take is saved after a visit to a second Blender on the same computer', async () => {
  const { connection, profile, profiles, services, takes } = await createRecordingFixture();
  new FakeAddon(services.sockets, { port: 9010 }).start();
  const secondProfile = profiles.createProfile({ ...PROFILE_FIELDS, port: 9010 });
  connection.connectProfile(secondProfile.id);
  await advanceTime(1000);

  connection.connectProfile(profile.id);
  await advanceTime(1000);

  expect(takes.all[0]).toMatchObject({ frameCount: 49, stopPending: false });
});

test('a take that is refused as busy is saved when the other phone releases control', async () => {
  const { addon, recording, takes } = await createRecordingFixture();
  addon.busy = true;
  recording.stopRecording();
  await advanceTime(1000);

  addon.busy = false;
  await advanceTime(1000);

  expect(takes.all[0]).toMatchObject({ status: 'saved', frameCount: 49 });
});
