import { makeAutoObservable, observableShallow, reaction } from 'mobx';

import type { AddonLink, PoseMessage } from '@/link/addonLink';
import type { CommandFailure, CommandReply, CommandResult } from '@/link/commands';
import type { Unsubscribe } from '@/services/subscription';
import type { Take, TakeFailureReason } from '@/storage/take';

import { createFailureNotice } from './commandFailures';
import { completeTake } from './completeTake';
import type { ConnectionStore } from './connectionStore';
import type { NoticeStore } from './noticeStore';
import { STORE_OPTIONS } from './storeOptions';
import type { TakeStore } from './takeStore';

interface EndedRecording {
  poses: readonly PoseMessage[];
  /** Null when the take was stopped on purpose. */
  failureReason: TakeFailureReason | null;
  /** Settles when the start command has its result. Over UDP an earlier stop command could overtake it. */
  startRequest: Promise<void>;
}

interface Dependencies {
  connection: ConnectionStore;
  link: AddonLink;
  notices: NoticeStore;
  takes: TakeStore;
}

const SAVE_FAILURE_REASONS: Record<CommandFailure['status'], TakeFailureReason> = {
  disconnected: 'disconnected',
  timeout: 'timeout',
  error: 'stoppedInBlender',
  unsupported: 'stoppedInBlender',
};

/** Delivers ended takes and new names to Blender, at once or after the next reconnect. */
export class TakeSyncStore {
  readonly savingTakeIds = new Set<string>();
  private readonly recordings = new Map<string, EndedRecording>();

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable(this, { savingTakeIds: observableShallow }, STORE_OPTIONS);
  }

  addSubscriptions(): Unsubscribe[] {
    const { connection, takes } = this.dependencies;
    return [
      reaction(() => takes.all, this.discardFinishedRecordings),
      reaction(
        () => connection.isLive && connection.state.issue === null && connection.scene?.controlOwner !== 'other',
        (acceptsCommands) => {
          if (acceptsCommands) void this.reconcileTakes();
        },
      ),
    ];
  }

  addRecording(takeId: string, recording: EndedRecording): void {
    this.recordings.set(takeId, recording);
    void this.saveTake(takeId);
  }

  /** Does nothing unless the take's `stopPending` is set. */
  async saveTake(takeId: string): Promise<void> {
    const { link, takes } = this.dependencies;
    if (!takes.getTake(takeId)?.stopPending || this.savingTakeIds.has(takeId)) return;

    this.savingTakeIds.add(takeId);
    const recording = this.recordings.get(takeId);
    await recording?.startRequest;
    this.handleSaveResult(takeId, await completeTake(link, takeId, recording?.poses ?? []));
    await this.sendPendingName(takeId);
  }

  /** Does nothing unless the take's `renamePending` is set, which stays set until Blender has the name. */
  async sendPendingName(takeId: string): Promise<void> {
    const { link, takes } = this.dependencies;
    const take = takes.getTake(takeId);
    if (!take?.renamePending) return;
    const result = await link.sendCommand({ type: 'renameTake', takeId, name: take.name });
    if (result.status === 'ok' && result.take) takes.applySummary(result.take);
  }

  private async reconcileTakes(): Promise<void> {
    const { connection, takes } = this.dependencies;
    const pendingTakes = takes.all.filter(
      (take) => take.status !== 'recording' && (take.stopPending || take.renamePending) && connection.isSourceOf(take),
    );
    for (const take of pendingTakes) {
      if (take.stopPending) await this.saveTake(take.id);
      else await this.sendPendingName(take.id);
    }
  }

  private discardFinishedRecordings(): void {
    for (const takeId of this.recordings.keys()) {
      if (!this.dependencies.takes.getTake(takeId)?.stopPending) this.recordings.delete(takeId);
    }
  }

  private handleSaveResult(takeId: string, result: CommandResult): void {
    this.savingTakeIds.delete(takeId);
    // The operator can rename or delete a take while it is saving.
    const take = this.dependencies.takes.getTake(takeId);
    if (!take) return;
    if (result.status === 'ok') this.handleSaveReply(take, result);
    else this.handleSaveFailure(take, result);
  }

  private handleSaveReply(take: Take, { savedTake, take: summary }: CommandReply): void {
    const { notices, takes } = this.dependencies;
    const wasStoppedOnPurpose = this.recordings.get(take.id)?.failureReason === null;
    // The last key is up to one frame before the last pose.
    const isTruncated = summary !== undefined && summary.durationSeconds < take.durationMs / 1000 - 2 / take.fps;
    const isComplete = wasStoppedOnPurpose && !isTruncated;

    takes.updateTake(take.id, {
      ...savedTake,
      status: isComplete ? 'saved' : 'failed',
      failureReason: isComplete ? null : (take.failureReason ?? 'stoppedInBlender'),
      stopPending: false,
    });
    if (summary) takes.applySummary(summary);
    notices.showNotice({
      kind: isComplete ? 'success' : 'info',
      title: isComplete ? `${take.name} saved` : `${take.name} was cut short`,
      message: savedTake && `${savedTake.frameCount} frames ${isComplete ? `at ${take.fps} FPS` : 'kept in Blender'}`,
    });
  }

  private handleSaveFailure(take: Take, failure: CommandFailure): void {
    const { connection, notices, takes } = this.dependencies;
    const errorCode = failure.status === 'error' ? failure.errorCode : null;
    // Another profile can lead to another Blender, also on the same computer.
    const isOtherBlender = errorCode === 'take_not_found' && take.profileId !== connection.profile?.id;
    // A base add-on's stop command names no take, so repeating it later could stop a different one.
    const isRepeatableTimeout = failure.status === 'timeout' && connection.supportsExtension;
    const stopPending =
      failure.status === 'disconnected' || errorCode === 'busy' || isOtherBlender || isRepeatableTimeout;
    takes.updateTake(take.id, {
      status: 'failed',
      failureReason: take.failureReason ?? SAVE_FAILURE_REASONS[failure.status],
      stopPending,
    });
    if (isOtherBlender) return;

    const retrySave = stopPending ? (): void => void this.saveTake(take.id) : undefined;
    notices.showNotice(
      failure.status === 'disconnected'
        ? {
            kind: 'error',
            title: `${take.name} was interrupted`,
            message: 'Keep the app open. It finishes saving when it reconnects.',
          }
        : createFailureNotice(`Couldn’t save ${take.name}`, failure, retrySave),
    );
  }
}
