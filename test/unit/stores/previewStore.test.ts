import { advanceTime, createFixture, createLiveFixture, LEGACY_ADDON } from './storeFixture';

/** The 35 mm frame is loading, and the 50 mm frame has arrived behind it. */
async function createChangingPreviewFixture() {
  const fixture = await createFixture({
    addonOptions: { renderFrame: ({ focalLengthMm }) => btoa(`${focalLengthMm} mm`) },
  });
  fixture.connection.connectProfile(fixture.profile.id);
  fixture.preview.setPrefersPhoneCamera(true);
  fixture.tracker.setScreenState('visible');
  await fixture.emitSamples(0.5);
  fixture.preview.setPrefersPhoneCamera(false);
  await fixture.emitSamples(0.2);
  fixture.settings.setNumber('focalLengthMm', 50);
  await fixture.emitSamples(0.2);
  return fixture;
}

test('keeps the loading frame until the image view finishes it', async () => {
  const { preview } = await createChangingPreviewFixture();

  expect(atob(preview.frame.jpegBase64)).toBe('35 mm');
});

test('acknowledges a frame when it has loaded', async () => {
  const { addon, preview } = await createChangingPreviewFixture();
  const { frameId } = preview.frame;

  preview.finishFrameLoad();
  await advanceTime(10);

  expect(addon.getMessages('preview_ack')).toMatchObject([{ frameId }]);
});

test('stays fresh while the add-on repeats an unchanged frame', async () => {
  const { preview } = await createLiveFixture();

  preview.finishFrameLoad();
  await advanceTime(10_000);

  expect(preview.isStale).toBe(false);
});

test('becomes stale when frames stop', async () => {
  const { preview, services } = await createLiveFixture();
  preview.finishFrameLoad();

  services.sockets.dropFilter = ({ text }) => text.includes('preview_frame');
  await advanceTime(3000);

  expect(preview.isStale).toBe(true);
});

test.each([
  ['low', 640],
  ['high', 1280],
])('%s quality requests %d pixels', async (previewQuality, longSidePixels) => {
  const { addon, settings } = await createLiveFixture();

  settings.setOptions({ previewQuality });
  await advanceTime(100);

  expect(addon.getMessages('start_preview').at(-1)).toMatchObject({ longSidePixels });
});

test.each([
  ['another screen covers Tracking', ({ tracker }) => tracker.setScreenState('covered')],
  ['the operator chooses the phone camera', ({ preview }) => preview.setPrefersPhoneCamera(true)],
])('stops the stream when %s', async (_description, hidePreview) => {
  const fixture = await createLiveFixture();

  hidePreview(fixture);
  await advanceTime(100);

  expect(fixture.addon.getMessages('stop_preview')).toHaveLength(1);
});

test.each([
  ['udp', { profileFields: { transport: 'udp' } }],
  ['legacyAddon', LEGACY_ADDON],
])('shows the phone camera for the reason %s', async (expectedReason, options) => {
  const { preview } = await createLiveFixture(options);

  expect(preview.phoneCameraReason).toBe(expectedReason);
});
