import { makeAutoObservable, reaction } from 'mobx';
import { clamp } from 'remeda';

import type { AddonLink, PoseMessage } from '@/link/addonLink';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/subscription';
import type { NormalizedPoint } from '@/services/tracker';
import type { NumberRange } from '@/storage/settings';

import { createFailureNotice } from './commandFailures';
import type { ConnectionStore } from './connectionStore';
import { FocusRack } from './focusRack';
import type { NoticeStore } from './noticeStore';
import { STORE_OPTIONS } from './storeOptions';
import type { TrackerStore } from './trackerStore';

export const MANUAL_FOCUS_RANGE_METERS: NumberRange = { min: 0.1, max: 1000 };
export const F_STOP_RANGE: NumberRange = { min: 0.7, max: 22 };
const DEFAULT_FOCUS_DISTANCE_METERS = 2;

export type FocusResult = { status: 'focused'; distanceMeters: number } | { status: 'noSurface' | 'failed' };

type LensValues = Pick<PoseMessage, 'focusDistanceMeters' | 'fStop' | 'depthOfFieldEnabled'>;

interface Dependencies {
  connection: ConnectionStore;
  link: AddonLink;
  notices: NoticeStore;
  services: Services;
  tracker: TrackerStore;
}

/** Focus and iris. Each is the Blender camera's own value until the operator sets it. */
export class LensStore {
  private operatorValues: LensValues = {};
  private rack: FocusRack | null = null;
  private lastRackDistanceMeters: number | null = null;
  private lastCameraName: string | null = null;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable(this, {}, STORE_OPTIONS);
  }

  get focusDistanceMeters(): number | null {
    return this.operatorValues.focusDistanceMeters ?? this.dependencies.connection.scene?.focusDistanceMeters ?? null;
  }

  get fStop(): number | null {
    return this.operatorValues.fStop ?? this.dependencies.connection.scene?.fStop ?? null;
  }

  get depthOfFieldEnabled(): boolean {
    return this.operatorValues.depthOfFieldEnabled ?? this.dependencies.connection.scene?.depthOfFieldEnabled ?? false;
  }

  /** Blender allows a focus distance of 0, which the protocol does not. */
  private get positiveFocusDistanceMeters(): number {
    return this.focusDistanceMeters || DEFAULT_FOCUS_DISTANCE_METERS;
  }

  addSubscriptions(): Unsubscribe[] {
    const { connection, tracker } = this.dependencies;
    return [
      reaction(() => tracker.isScreenOpen, this.resetValues),
      reaction(() => connection.cameraName, this.handleCameraChange),
    ];
  }

  /** Returns the lens fields of the pose that was captured at `timestampSeconds`. */
  getPoseValues(timestampSeconds: number): LensValues {
    if (!this.rack) return this.operatorValues;
    this.lastRackDistanceMeters = this.rack.getDistanceMeters(timestampSeconds);
    return { ...this.operatorValues, focusDistanceMeters: this.lastRackDistanceMeters };
  }

  setFocusDistance(distanceMeters: number): void {
    this.setRack(null);
    this.setValues({
      focusDistanceMeters: clamp(distanceMeters, MANUAL_FOCUS_RANGE_METERS),
      depthOfFieldEnabled: true,
    });
  }

  setFStop(fStop: number): void {
    this.setValues({ fStop: clamp(fStop, F_STOP_RANGE), depthOfFieldEnabled: true });
  }

  setDepthOfFieldEnabled(depthOfFieldEnabled: boolean): void {
    this.setValues({ depthOfFieldEnabled });
  }

  /** Focuses on the surface under a point of Blender's frame. */
  focusOnScenePoint(point: NormalizedPoint): Promise<FocusResult> {
    return this.requestFocus(this.positiveFocusDistanceMeters, point);
  }

  /** Focuses at the real distance under a point of the phone's camera view. */
  async focusOnPhonePoint(point: NormalizedPoint): Promise<FocusResult> {
    const depthMeters = await this.dependencies.services.tracker.measureDepth(point);
    const result = await this.requestFocus(depthMeters || this.positiveFocusDistanceMeters);
    return result.status === 'focused' && !depthMeters ? { status: 'noSurface' } : result;
  }

  resetValues(): void {
    this.operatorValues = {};
    this.setRack(null);
  }

  private async requestFocus(focusDistanceMeters: number, normalizedPoint?: NormalizedPoint): Promise<FocusResult> {
    const { connection, link, notices } = this.dependencies;
    // A base add-on ignores the focus in poses, so it must apply the distance itself.
    const measureOnly = connection.supportsExtension || undefined;
    const result = await link.sendCommand({ type: 'focus', focusDistanceMeters, normalizedPoint, measureOnly });
    if (result.status === 'error' && result.errorCode === 'no_surface') return { status: 'noSurface' };
    if (result.status !== 'ok') {
      const retryFocus = (): void => void this.requestFocus(focusDistanceMeters, normalizedPoint);
      notices.showNotice(createFailureNotice('Couldn’t focus', result, retryFocus));
      return { status: 'failed' };
    }
    const distanceMeters = result.focusDistanceMeters ?? focusDistanceMeters;
    this.setRack(new FocusRack(this.lastRackDistanceMeters ?? this.positiveFocusDistanceMeters, distanceMeters));
    this.setValues({ focusDistanceMeters: distanceMeters, depthOfFieldEnabled: true });
    return { status: 'focused', distanceMeters };
  }

  private handleCameraChange(cameraName: string | null): void {
    // The name is null during a reconnect, which must not change the lens.
    if (cameraName === null || cameraName === this.lastCameraName) return;
    this.lastCameraName = cameraName;
    this.resetValues();
  }

  private setRack(rack: FocusRack | null): void {
    this.rack = rack;
    this.lastRackDistanceMeters = null;
  }

  private setValues(changes: LensValues): void {
    this.operatorValues = { ...this.operatorValues, ...changes };
  }
}
