import { makeAutoObservable, reaction } from 'mobx';

import type { AddonLink, PoseMessage } from '@/link/addonLink';
import type { Command, CommandResult } from '@/link/commands';
import { Timer } from '@/link/timer';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/subscription';
import type { TakeFailureReason } from '@/storage/take';

import { createFailureNotice } from './commandFailures';
import type { ConnectionStore } from './connectionStore';
import type { ControlBlocker, ControlStore } from './controlStore';
import type { NoticeStore } from './noticeStore';
import type { PhoneStore } from './phoneStore';
import type { PoseStore } from './poseStore';
import type { PreviewStore } from './previewStore';
import type { SettingsStore } from './settingsStore';
import { STORE_OPTIONS } from './storeOptions';
import type { TakeStore } from './takeStore';
import type { TakeSyncStore } from './takeSyncStore';
import type { TrackerStore } from './trackerStore';

const MIN_TAKE_SECONDS = 0.5;
const MAX_TAKE_SECONDS = 30 * 60;
const COUNTDOWN_SECONDS = 3;
/** Ends a take that is waiting for its minimum length when the tracker delivers no more samples. */
const STOP_TIMEOUT_MS = 1000;
const START_FAILURE_TITLE = 'Couldn’t start recording';

export type RecordingPhase = 'idle' | 'countdown' | 'recording' | 'saving';
export type RecordBlocker = ControlBlocker | 'noPose' | 'saving';

interface OpenTake {
  takeId: string;
  poses: PoseMessage[];
  startTimestampSeconds: number;
  elapsedSeconds: number;
  stopAfterSeconds: number;
}

interface Dependencies {
  connection: ConnectionStore;
  control: ControlStore;
  link: AddonLink;
  notices: NoticeStore;
  phone: PhoneStore;
  poses: PoseStore;
  preview: PreviewStore;
  services: Services;
  settings: SettingsStore;
  takes: TakeStore;
  takeSync: TakeSyncStore;
  tracker: TrackerStore;
}

/** Starts and ends takes. It keeps the open take's poses, so that lost ones can be resent. */
export class RecordingStore {
  /** 0 outside the countdown. */
  countdownSeconds = 0;
  private openTake: OpenTake | null = null;
  private startRequest = Promise.resolve();
  private readonly timer = new Timer();

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable(this, {}, STORE_OPTIONS);
  }

  get phase(): RecordingPhase {
    if (this.openTake) return 'recording';
    if (this.countdownSeconds > 0) return 'countdown';
    return this.dependencies.takeSync.savingTakeIds.size > 0 ? 'saving' : 'idle';
  }

  /** Why a take cannot start. */
  get blocker(): RecordBlocker | null {
    const { control, poses } = this.dependencies;
    if (this.phase === 'saving') return 'saving';
    return control.blocker ?? (poses.hasPose ? null : 'noPose');
  }

  /** The number of the open take, else of the next one. */
  get takeNumber(): number {
    const { takes } = this.dependencies;
    return this.openTake ? takes.nextTakeNumber - 1 : takes.nextTakeNumber;
  }

  private get interruption(): TakeFailureReason | null {
    const { connection, phone, tracker } = this.dependencies;
    if (!phone.isForeground) return 'backgrounded';
    if (!connection.isLive) return 'disconnected';
    if (!tracker.isSessionRunning) return 'trackingStopped';
    return this.openTake && connection.scene?.interruptedTakeId === this.openTake.takeId ? 'stoppedInBlender' : null;
  }

  addSubscriptions(): Unsubscribe[] {
    const { phone, poses } = this.dependencies;
    return [
      poses.addPoseListener(this.addPose),
      reaction(
        () => this.interruption,
        (failureReason) => {
          if (failureReason) this.endTake(failureReason);
        },
      ),
      reaction(() => this.phase === 'countdown' || this.phase === 'recording', phone.setOrientationLocked),
      () => this.timer.cancel(),
    ];
  }

  /** Returns the open take's length by capture timestamps. It is not observable. */
  getElapsedSeconds(): number {
    return this.openTake?.elapsedSeconds ?? 0;
  }

  startRecording(): void {
    if (this.phase !== 'idle' || this.blocker) return;
    this.continueCountdown(this.dependencies.settings.values.countdownEnabled ? COUNTDOWN_SECONDS : 0);
  }

  /** Also cancels the countdown. */
  stopRecording(): void {
    if (this.openTake && this.openTake.elapsedSeconds < MIN_TAKE_SECONDS) {
      this.openTake.stopAfterSeconds = MIN_TAKE_SECONDS;
      this.timer.cancel();
      this.timer.startTimeout(() => this.endTake(null), STOP_TIMEOUT_MS);
    } else {
      this.endTake(null);
    }
  }

  private continueCountdown(remainingSeconds: number): void {
    this.countdownSeconds = remainingSeconds;
    if (remainingSeconds > 0) {
      this.dependencies.services.haptics.playFeedback('selection');
      this.timer.startTimeout(() => this.continueCountdown(remainingSeconds - 1), 1000);
    } else {
      this.beginTake();
    }
  }

  private beginTake(): void {
    const { connection, notices, poses, services, settings, takes } = this.dependencies;
    const firstPose = poses.getLatestPose();
    if (!firstPose || !connection.profile) {
      notices.showNotice({ kind: 'error', title: START_FAILURE_TITLE, message: 'Tracking was interrupted.' });
      return;
    }

    services.haptics.playFeedback('impact');
    const {
      id: takeId,
      name,
      fps,
    } = takes.createTake({
      id: services.system.createUuid(),
      profileId: connection.profile.id,
      computerId: connection.profile.computerId,
      fileName: connection.fileName,
      fps: settings.values.recordFps,
    });
    const { sequenceNumber: firstSequenceNumber, timestampSeconds: startTimestampSeconds } = firstPose;
    this.openTake = {
      takeId,
      poses: [firstPose],
      startTimestampSeconds,
      elapsedSeconds: 0,
      stopAfterSeconds: MAX_TAKE_SECONDS,
    };
    this.startRequest = this.sendStartCommand({
      type: 'startTake',
      takeId,
      name,
      fps,
      firstSequenceNumber,
      startTimestampSeconds,
    });
  }

  private async sendStartCommand(command: Command & { type: 'startTake' }): Promise<void> {
    const result = await this.dependencies.link.sendCommand(command);
    if (this.openTake?.takeId !== command.takeId) return;
    // Blender may be stalled, and the poses are kept meanwhile.
    if (result.status === 'timeout') await this.sendStartCommand(command);
    else this.handleStartResult(this.openTake, result);
  }

  private handleStartResult(take: OpenTake, result: CommandResult): void {
    const { notices, settings, takes } = this.dependencies;
    if (result.status !== 'ok') {
      this.openTake = null;
      this.timer.cancel();
      takes.deleteTake(take.takeId);
      notices.showNotice(createFailureNotice(START_FAILURE_TITLE, result));
    } else if (settings.values.stopAtRangeEnd && result.remainingRangeSeconds) {
      take.stopAfterSeconds = Math.min(take.stopAfterSeconds, Math.max(result.remainingRangeSeconds, MIN_TAKE_SECONDS));
    }
  }

  private addPose(pose: PoseMessage): void {
    const take = this.openTake;
    if (!take) return;
    take.poses.push(pose);
    take.elapsedSeconds = pose.timestampSeconds - take.startTimestampSeconds;
    if (take.elapsedSeconds >= take.stopAfterSeconds) this.endTake(null);
  }

  private endTake(failureReason: TakeFailureReason | null): void {
    const { preview, services, takes, takeSync } = this.dependencies;
    this.timer.cancel();
    this.countdownSeconds = 0;
    if (!this.openTake) return;

    const { takeId, poses, elapsedSeconds } = this.openTake;
    this.openTake = null;
    services.haptics.playFeedback('impact');
    takes.updateTake(takeId, {
      durationMs: Math.round(elapsedSeconds * 1000),
      status: failureReason ? 'failed' : 'recording',
      failureReason,
    });
    const jpegBase64 = preview.getDisplayedJpegBase64();
    if (jpegBase64) takes.saveThumbnail(takeId, jpegBase64);
    takeSync.addRecording(takeId, {
      // Poses after Blender ended the take are not part of it.
      poses: failureReason === 'stoppedInBlender' ? [] : poses,
      failureReason,
      startRequest: this.startRequest,
    });
  }
}
