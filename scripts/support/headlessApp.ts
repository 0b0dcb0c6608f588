import type { TransportPreference } from '@/link/addonLink';
import type { InterfaceOrientation } from '@/services/display';
import type { SocketAddress } from '@/services/sockets';
import { loadStores, type Stores } from '@/stores/loadStores';

import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { FakeDisplay } from '../../test/fakes/fakeDisplay';
import { FakeFiles } from '../../test/fakes/fakeFiles';
import { LOOPBACK_HOST } from './loopback';
import { nodeSockets } from './nodeSockets';
import { playSamples, type Trajectory } from './trajectory';

interface LaunchOptions {
  orientation?: InterfaceOrientation;
  /** The storage of an earlier launch. */
  files?: FakeFiles;
}

/** The app's real stores, pipeline and link in Node, with real sockets and a fake phone. */
export class HeadlessApp {
  private constructor(
    readonly services: Omit<FakeServices, 'sockets'>,
    readonly stores: Stores,
  ) {}

  static async launch(options: LaunchOptions = {}): Promise<HeadlessApp> {
    const { orientation = 'landscape-right', files = new FakeFiles() } = options;
    const services = createFakeServices({ display: new FakeDisplay(orientation), files, sockets: nodeSockets });
    // The sockets are real, so a subnet probe must not be derived from the fake's LAN address.
    services.network.setStatus({ ipAddress: LOOPBACK_HOST });
    return new HeadlessApp(services, await loadStores(services));
  }

  /** Connects and opens Tracking without Blender's preview. It reuses the profile of an earlier launch. */
  openTracking(address: SocketAddress, transport: TransportPreference): void {
    const { connection, preview, profiles, tracker } = this.stores;
    const profile = profiles.all[0] ?? profiles.createProfile({ name: address.host, ...address, transport });
    connection.connectProfile(profile.id);
    tracker.setScreenState('visible');
    preview.setPrefersPhoneCamera(true);
  }

  /** Emits the samples after the first, on a clock where the first is the tracker's latest sample. */
  playTrajectory(trajectory: Trajectory, speed = 1, onSample?: () => void): Promise<void> {
    const { tracker } = this.services;
    const offsetSeconds = tracker.lastSample.timestampSeconds - trajectory[0].timestampSeconds;
    return playSamples(
      trajectory.slice(1),
      (sample) => {
        tracker.emitSample({ ...sample, timestampSeconds: sample.timestampSeconds + offsetSeconds });
        onSample?.();
      },
      speed,
    );
  }

  /** Releases control of Blender's camera and closes the sockets. */
  async close(): Promise<void> {
    this.stores.tracker.setScreenState('closed');
    await this.stores.flushStorage();
    this.stores.dispose();
  }
}
