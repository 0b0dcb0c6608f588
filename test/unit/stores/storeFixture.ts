import { loadStores, type Stores } from '@/stores/loadStores';

import { FakeAddon } from '../../fakes/addon/fakeAddon';
import { createFakeServices } from '../../fakes/createFakeServices';

export const PROFILE_FIELDS = { name: 'Studio', host: '192.168.1.20', port: 9000, transport: 'auto' } as const;

const loadedStores: Stores[] = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  for (const stores of loadedStores.splice(0)) stores.dispose();
  jest.clearAllTimers();
});

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

export async function launchApp(services = createFakeServices()) {
  const stores = await loadStores(services);
  loadedStores.push(stores);
  return stores;
}

/** A saved profile and a running add-on, not yet connected. */
export async function createFixture({ addonOptions = {}, profileFields = {} } = {}) {
  const services = createFakeServices();
  const addon = new FakeAddon(services.sockets, addonOptions);
  addon.start();
  const stores = await launchApp(services);
  const profile = stores.profiles.createProfile({ ...PROFILE_FIELDS, ...profileFields });

  async function emitSamples(durationSeconds) {
    for (let index = 0; index < Math.round(durationSeconds * 60); index++) {
      services.tracker.emitSample();
      await advanceTime(1000 / 60);
    }
  }

  async function recordTake(durationSeconds) {
    stores.recording.startRecording();
    await emitSamples(durationSeconds);
    stores.recording.stopRecording();
    await advanceTime(500);
    return stores.takes.all[0];
  }

  return { ...stores, stores, services, addon, profile, emitSamples, recordTake };
}

/** The Tracking screen is open and has control of the camera. */
export async function createLiveFixture(options = {}) {
  const fixture = await createFixture(options);
  fixture.connection.connectProfile(fixture.profile.id);
  fixture.tracker.setScreenState('visible');
  await advanceTime(2000);
  await fixture.emitSamples(0.1);
  return fixture;
}

/** Tracking is open, and a take of one second is saved. */
export async function createTakeFixture(options = {}) {
  const fixture = await createLiveFixture(options);
  return { ...fixture, take: await fixture.recordTake(1) };
}

export const LEGACY_ADDON = { addonOptions: { transports: ['udp'], supportsExtension: false } };
export const UDP_PROFILE = { profileFields: { transport: 'udp' } };
