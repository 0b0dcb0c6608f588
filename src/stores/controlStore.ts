import { makeAutoObservable, reaction } from 'mobx';

import type { AddonLink } from '@/link/addonLink';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/subscription';

import type { ConnectionStore } from './connectionStore';
import { repeatCommand } from './repeatCommand';
import { STORE_OPTIONS } from './storeOptions';
import type { TrackerStore } from './trackerStore';

/** Why the phone cannot move Blender's camera. */
export type ControlBlocker =
  'notLive' | 'busy' | 'playback' | 'acquiring' | 'noCamera' | 'cameraNotEditable' | 'paused';

interface Dependencies {
  connection: ConnectionStore;
  link: AddonLink;
  services: Services;
  tracker: TrackerStore;
}

/** Holds control of Blender's camera while the Tracking screen is open. */
export class ControlStore {
  private isAcquired = false;
  /** One stream for each opening of the screen, so that a reconnect resumes it. */
  private streamId: string | null = null;
  private cancelAcquisition: (() => void) | null = null;
  private cancelRelease: (() => void) | null = null;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable(this, {}, STORE_OPTIONS);
  }

  /** A base add-on follows any pose, without acquisition. */
  get hasControl(): boolean {
    const { connection } = this.dependencies;
    return connection.supportsExtension ? this.isAcquired : connection.isLive;
  }

  get blocker(): ControlBlocker | null {
    const { isLive, cameraName, playback, scene } = this.dependencies.connection;
    if (!isLive) return 'notLive';
    // A base add-on reports its camera only in hello_ack, which can be outdated.
    if (!scene) return null;
    if (playback) return 'playback';
    if (!this.hasControl) return scene.controlOwner === 'other' ? 'busy' : 'acquiring';
    if (cameraName === null) return 'noCamera';
    if (scene.cameraIssue === 'not_editable') return 'cameraNotEditable';
    return scene.controlPaused ? 'paused' : null;
  }

  private get needsAcquisition(): boolean {
    const { connection, tracker } = this.dependencies;
    return tracker.isScreenOpen && connection.supportsExtension && !connection.playback && !this.isAcquired;
  }

  /** The add-on can still report control after Tracking closed during an outage, or after an app kill. */
  private get needsRelease(): boolean {
    const { connection, tracker } = this.dependencies;
    const isReportedOwner = connection.isLive && connection.scene?.controlOwner === 'self';
    return !tracker.isScreenOpen && (this.streamId !== null || isReportedOwner);
  }

  addSubscriptions(): Unsubscribe[] {
    const { connection } = this.dependencies;
    return [
      reaction(() => this.needsAcquisition, this.updateAcquisition),
      reaction(() => this.needsRelease, this.updateRelease),
      reaction(
        () => connection.scene?.controlOwner,
        (owner) => {
          if (owner !== 'self') this.setAcquired(false);
        },
      ),
      () => this.cancelAcquisition?.(),
      () => this.cancelRelease?.(),
    ];
  }

  private updateAcquisition(needsAcquisition: boolean): void {
    const { link, services } = this.dependencies;
    this.cancelAcquisition?.();
    if (!needsAcquisition) return;
    this.streamId ??= services.system.createUuid();
    this.cancelAcquisition = repeatCommand(link, { type: 'acquireControl', streamId: this.streamId }, () =>
      this.setAcquired(true),
    );
  }

  private updateRelease(needsRelease: boolean): void {
    this.cancelRelease?.();
    if (!needsRelease) return;
    this.cancelRelease = repeatCommand(this.dependencies.link, { type: 'releaseControl' });
    this.streamId = null;
    this.isAcquired = false;
  }

  private setAcquired(isAcquired: boolean): void {
    this.isAcquired = isAcquired;
  }
}
