import { createFakeServices } from '../../fakes/createFakeServices';
import { FakeFiles } from '../../fakes/fakeFiles';
import profilesVersion1 from '../../fixtures/storageVersion1/profiles.json';
import settingsVersion1 from '../../fixtures/storageVersion1/settings.json';
import takesVersion1 from '../../fixtures/storageVersion1/takes.json';
import { advanceTime, createFixture, createLiveFixture, launchApp } from './storeFixture';

test.each([
  ['profiles.json', profilesVersion1, (stores) => stores.profiles.all],
  ['settings.json', settingsVersion1, (stores) => ({ ...stores.settings.values })],
  ['takes.json', takesVersion1, (stores) => stores.takes.all],
])('opens a version 1 %s whole', async (fileName, fixture, getValue) => {
  const files = new FakeFiles({ [fileName]: JSON.stringify(fixture) });

  const stores = await launchApp(createFakeServices({ files }));

  expect(getValue(stores)).toEqual(fixture.data);
  expect(stores.notices.storageIssues).toEqual([]);
});

test('writes pending changes when the app leaves the foreground', async () => {
  const { services, settings } = await createFixture();
  settings.selectPreset('crane');

  services.appState.setForeground(false);
  await advanceTime(0);

  expect((await launchApp(services)).settings.values.presetId).toBe('crane');
});

test('coalesces a two-second slider drag into a few writes', async () => {
  const { services, settings } = await createFixture();
  const writeText = jest.spyOn(services.files, 'writeText');

  for (let index = 0; index < 120; index++) {
    settings.setNumber('smoothing', index / 200);
    await advanceTime(1000 / 60);
  }

  expect(writeText.mock.calls.length).toBeLessThan(10);
});

test('reports a repeatedly failing write once', async () => {
  const { flushStorage, notices, services } = await createFixture();
  services.files.writeError = new Error('disk full');

  await flushStorage();
  await flushStorage();

  expect(notices.storageIssues).toEqual([{ kind: 'writeFailed', fileName: 'profiles.json' }]);
});

test('keeps the takes of a deleted profile', async () => {
  const { profile, profiles, recordTake, takes } = await createLiveFixture();
  await recordTake(1);

  profiles.deleteProfile(profile.id);

  expect(takes.all).toHaveLength(1);
});
