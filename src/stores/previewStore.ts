import { makeAutoObservable, reaction } from 'mobx';

import type { AddonLink } from '@/link/addonLink';
import type { PreviewFrame } from '@/link/incomingMessages';
import { Timer } from '@/link/timer';
import type { Unsubscribe } from '@/services/subscription';
import type { Settings } from '@/storage/settings';

import type { ConnectionStore } from './connectionStore';
import { repeatCommand } from './repeatCommand';
import type { SettingsStore } from './settingsStore';
import { STORE_OPTIONS } from './storeOptions';
import type { TrackerStore } from './trackerStore';

export const PREVIEW_LONG_SIDE_PIXELS: Record<Settings['previewQuality'], number> = {
  low: 640,
  standard: 960,
  high: 1280,
};
/** The add-on repeats its newest frame every second. */
const STALE_TIMEOUT_MS = 2500;
const PREVIEW_ISSUE_REASONS = { no_3d_view: 'no3dView', no_camera: 'noCamera', draw_failed: 'drawFailed' } as const;

export type PhoneCameraReason =
  | 'operatorChoice'
  | 'notConnected'
  | 'legacyAddon'
  | 'udp'
  | 'no3dView'
  | 'noCamera'
  | 'drawFailed'
  | 'waitingForFrame';

interface Dependencies {
  connection: ConnectionStore;
  link: AddonLink;
  settings: SettingsStore;
  tracker: TrackerStore;
}

/** Blender's camera view. The image view gets one frame at a time, and each is acknowledged once it is displayed. */
export class PreviewStore {
  frame: PreviewFrame | null = null;
  prefersPhoneCamera = false;
  private hasRecentFrame = false;
  private isFrameLoading = false;
  private queuedFrame: PreviewFrame | null = null;
  private readonly staleTimer = new Timer();
  private cancelStart: (() => void) | null = null;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable(this, {}, STORE_OPTIONS);
  }

  /** Why the viewfinder shows the phone's camera; null while it shows Blender's frame. */
  get phoneCameraReason(): PhoneCameraReason | null {
    const { connection } = this.dependencies;
    const { status, transport } = connection.state;
    if (status !== 'live') {
      const keepsLastFrame = status === 'reconnecting' && connection.issue !== 'wifiOff' && !this.prefersPhoneCamera;
      return keepsLastFrame && this.frame ? null : 'notConnected';
    }
    if (!connection.supportsExtension) return 'legacyAddon';
    if (transport === 'udp') return 'udp';
    if (this.prefersPhoneCamera) return 'operatorChoice';
    if (connection.scene?.previewIssue) return PREVIEW_ISSUE_REASONS[connection.scene.previewIssue];
    return this.frame ? null : 'waitingForFrame';
  }

  get aspectRatio(): number | null {
    return this.frame && this.frame.width / this.frame.height;
  }

  get isStale(): boolean {
    return !this.hasRecentFrame;
  }

  private get requestedLongSidePixels(): number | null {
    const { connection, settings, tracker } = this.dependencies;
    const isAvailable = connection.supportsExtension && connection.state.transport === 'ws';
    const isRequested = isAvailable && tracker.isScreenVisible && !this.prefersPhoneCamera;
    return isRequested ? PREVIEW_LONG_SIDE_PIXELS[settings.values.previewQuality] : null;
  }

  addSubscriptions(): Unsubscribe[] {
    const { link, tracker } = this.dependencies;
    return [
      link.addListener('previewFrame', this.receiveFrame),
      reaction(() => this.requestedLongSidePixels, this.updateStream),
      reaction(() => tracker.isScreenOpen, this.clearFrame),
      () => this.cancelStart?.(),
      () => this.staleTimer.cancel(),
    ];
  }

  setPrefersPhoneCamera(prefersPhoneCamera: boolean): void {
    this.prefersPhoneCamera = prefersPhoneCamera;
  }

  /** The image view calls this when `frame` has loaded or failed to load. */
  finishFrameLoad(): void {
    const queuedFrame = this.queuedFrame;
    this.queuedFrame = null;
    if (this.frame && this.isFrameLoading) this.dependencies.link.acknowledgePreviewFrame(this.frame.frameId);
    this.isFrameLoading = false;
    if (queuedFrame) this.showFrame(queuedFrame);
  }

  /** Returns null while the viewfinder shows the phone's camera. */
  getDisplayedJpegBase64(): string | null {
    return this.phoneCameraReason === null && this.frame ? this.frame.jpegBase64 : null;
  }

  private updateStream(longSidePixels: number | null): void {
    const { link } = this.dependencies;
    this.cancelStart?.();
    if (longSidePixels !== null) {
      this.cancelStart = repeatCommand(link, { type: 'startPreview', longSidePixels });
      return;
    }
    void link.sendCommand({ type: 'stopPreview' });
    this.queuedFrame = null;
    this.isFrameLoading = false;
    this.markStale();
  }

  private receiveFrame(frame: PreviewFrame): void {
    if (this.requestedLongSidePixels === null) return;
    this.hasRecentFrame = true;
    this.staleTimer.startTimeout(this.markStale, STALE_TIMEOUT_MS);
    if (this.isFrameLoading) this.queuedFrame = frame;
    else this.showFrame(frame);
  }

  private showFrame(frame: PreviewFrame): void {
    // The image view reports no load for an unchanged source.
    if (frame.jpegBase64 === this.frame?.jpegBase64) {
      this.dependencies.link.acknowledgePreviewFrame(frame.frameId);
      return;
    }
    this.frame = frame;
    this.isFrameLoading = true;
  }

  private markStale(): void {
    this.hasRecentFrame = false;
  }

  private clearFrame(): void {
    this.frame = null;
  }
}
