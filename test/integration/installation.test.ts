import path from 'node:path';

import { BlenderSession } from '../../scripts/support/blenderSession';
import { HeadlessApp } from '../../scripts/support/headlessApp';
import { waitUntil } from '../../scripts/support/waitUntil';

let blender;
let app;

beforeAll(async () => {
  app = await HeadlessApp.launch();
  blender = await BlenderSession.start({ windowed: true });
});

afterAll(() => Promise.all([app.close(), blender?.close()]));

test.each(['phone_motion_tracker', 'wsproto', 'h11', 'segno', 'ifaddr'])(
  'the installed zip provides %s in a clean profile',
  async (name) => {
    const modulePath = await blender.runPython('__import__(name).__file__', { name });

    expect(modulePath).toContain(path.join(blender.directory, 'scripts', 'addons', 'phone_motion_tracker'));
  },
);

test("the installed add-on's timer serves the app in a windowed Blender", async () => {
  app.openTracking(blender.address, 'auto');
  await waitUntil(() => blender.approveDevice());
  await waitUntil(() => app.stores.control.hasControl);

  expect(app.stores.connection).toMatchObject({ isLive: true, supportsExtension: true, cameraName: 'Camera' });
});
