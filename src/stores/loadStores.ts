import { createAddonLink } from '@/link/createAddonLink';
import type { Services } from '@/services';
import { VersionedFile } from '@/storage/versionedFile';

import { CameraStore } from './cameraStore';
import { ConnectionStore } from './connectionStore';
import { ControlStore } from './controlStore';
import { DiscoveryStore } from './discoveryStore';
import { LensStore } from './lensStore';
import { NoticeStore } from './noticeStore';
import { PhoneStore } from './phoneStore';
import { PlaybackStore } from './playbackStore';
import { PoseStore } from './poseStore';
import { PreflightStore } from './preflightStore';
import { PreviewStore } from './previewStore';
import { ProfileStore } from './profileStore';
import { RecordingStore } from './recordingStore';
import { ReviewStore } from './reviewStore';
import { SettingsStore } from './settingsStore';
import { TakeStore } from './takeStore';
import { TakeSyncStore } from './takeSyncStore';
import { TrackerStore } from './trackerStore';

export interface Stores {
  cameras: CameraStore;
  connection: ConnectionStore;
  control: ControlStore;
  discovery: DiscoveryStore;
  lens: LensStore;
  notices: NoticeStore;
  phone: PhoneStore;
  playback: PlaybackStore;
  poses: PoseStore;
  preflight: PreflightStore;
  preview: PreviewStore;
  profiles: ProfileStore;
  recording: RecordingStore;
  review: ReviewStore;
  settings: SettingsStore;
  takes: TakeStore;
  takeSync: TakeSyncStore;
  tracker: TrackerStore;
  /** Writes pending changes now, and retries failed writes. Resolves to whether everything is written. */
  flushStorage(): Promise<boolean>;
  /** Removes every listener, timer and socket without further effects, as the end of the process would. */
  dispose(): void;
}

/** Builds the stores from `services` and loads what is stored on the phone. */
export async function loadStores(services: Services): Promise<Stores> {
  const notices = new NoticeStore();
  const profileFile = new VersionedFile(services.files, 'profiles.json', notices.reportStorageIssue);
  const settingsFile = new VersionedFile(services.files, 'settings.json', notices.reportStorageIssue);
  const takeFile = new VersionedFile(services.files, 'takes.json', notices.reportStorageIssue);
  const link = createAddonLink(services.sockets, () => services.system.createUuid());

  const phone = new PhoneStore(services);
  const profiles = new ProfileStore(profileFile, services.system);
  const settings = new SettingsStore(settingsFile);
  const takes = new TakeStore(takeFile, services.files, notices);
  const tracker = new TrackerStore({ phone, services });
  const connection = new ConnectionStore({ link, phone, profiles, services, settings });
  const discovery = new DiscoveryStore({ phone, profiles, services });
  const preflight = new PreflightStore({ connection, phone, services, settings });
  const control = new ControlStore({ connection, link, services, tracker });
  const lens = new LensStore({ connection, link, notices, services, tracker });
  const cameras = new CameraStore({ connection, lens, link, notices });
  const poses = new PoseStore({ connection, control, lens, link, phone, services, settings, tracker });
  const preview = new PreviewStore({ connection, link, settings, tracker });
  const playback = new PlaybackStore({ connection, link, notices, preview, takes, tracker });
  const takeSync = new TakeSyncStore({ connection, link, notices, takes });
  const review = new ReviewStore({ connection, link, notices, takes, takeSync });
  const recording = new RecordingStore({
    connection,
    control,
    link,
    notices,
    phone,
    poses,
    preview,
    services,
    settings,
    takes,
    takeSync,
    tracker,
  });

  async function flushStorage(): Promise<boolean> {
    const results = await Promise.all([profileFile.flush(), settingsFile.flush(), takeFile.flush()]);
    return results.every(Boolean);
  }

  const subscribingStores = [
    phone,
    tracker,
    connection,
    control,
    lens,
    poses,
    preview,
    playback,
    takeSync,
    review,
    recording,
  ];
  const subscriptions = [
    ...subscribingStores.flatMap((store) => store.addSubscriptions()),
    // iOS can end a suspended app without notice.
    services.appState.addForegroundListener(() => void flushStorage()),
  ];

  function dispose(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    discovery.stopScan();
    preflight.stopChecks();
  }

  await Promise.all([
    phone.loadState(),
    profiles.loadProfiles(),
    settings.loadSettings(),
    takes.loadTakes(),
    tracker.loadCameraPermission(),
  ]);
  return {
    cameras,
    connection,
    control,
    discovery,
    lens,
    notices,
    phone,
    playback,
    poses,
    preflight,
    preview,
    profiles,
    recording,
    review,
    settings,
    takes,
    takeSync,
    tracker,
    flushStorage,
    dispose,
  };
}
