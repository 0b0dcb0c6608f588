import { compareShallow, makeAutoObservable, observableShallow, reaction } from 'mobx';

import type { AddonLink } from '@/link/addonLink';
import type { Command, CommandResult } from '@/link/commands';
import type { Unsubscribe } from '@/services/subscription';
import type { Take } from '@/storage/take';

import { createFailureNotice } from './commandFailures';
import type { ConnectionStore } from './connectionStore';
import type { NoticeStore } from './noticeStore';
import { STORE_OPTIONS } from './storeOptions';
import type { TakeStore } from './takeStore';
import type { TakeSyncStore } from './takeSyncStore';

const FAILURE_TITLES = {
  smoothTake: 'Couldn’t smooth the take',
  bakeTake: 'Couldn’t bake the take',
  setActiveTake: 'Couldn’t use the take',
  deleteTake: 'Couldn’t delete the take from Blender',
};

type ReviewCommand = Command & { type: keyof typeof FAILURE_TITLES };

export type TakeOperation = { type: ReviewCommand['type'] } & (
  { status: 'running'; completedFraction: number | null } | { status: 'timeout'; onRetry: () => void }
);

/** Whether Blender can act on a take. */
export type TakeAvailability =
  'available' | 'notConnected' | 'otherComputer' | 'otherFile' | 'deletedInBlender' | 'unsaved';

interface Dependencies {
  connection: ConnectionStore;
  link: AddonLink;
  notices: NoticeStore;
  takes: TakeStore;
  takeSync: TakeSyncStore;
}

/** What the operator does with a recorded take. */
export class ReviewStore {
  /** By take id. */
  readonly operations = new Map<string, TakeOperation>();
  private readonly missingTakeIds = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'missingTakeIds'>(
      this,
      { operations: observableShallow, missingTakeIds: observableShallow },
      STORE_OPTIONS,
    );
  }

  addSubscriptions(): Unsubscribe[] {
    const { connection } = this.dependencies;
    return [
      reaction(
        () => [connection.isLive, connection.fileName],
        () => this.missingTakeIds.clear(),
        { equals: compareShallow },
      ),
    ];
  }

  getAvailability(take: Take): TakeAvailability {
    const { connection } = this.dependencies;
    if (!connection.isLive) return 'notConnected';
    // A base add-on addresses takes by action name, which means something else on another computer.
    const isMissing = connection.supportsExtension ? this.missingTakeIds.has(take.id) : !connection.isSourceOf(take);
    if (isMissing && !connection.isSourceOf(take)) return 'otherComputer';
    if (isMissing && take.fileName !== connection.fileName) return 'otherFile';
    if (take.stopPending || take.actionName === '') return 'unsaved';
    return isMissing ? 'deletedInBlender' : 'available';
  }

  /** Asks whether the open file has the take, and adopts changes made to it in Blender. */
  async refreshTake(takeId: string): Promise<void> {
    const { link, takeSync } = this.dependencies;
    this.applyResult(takeId, await link.sendCommand({ type: 'getTake', takeId }));
    await takeSync.sendPendingName(takeId);
  }

  toggleStar(take: Take): void {
    this.dependencies.takes.updateTake(take.id, { starred: !take.starred });
  }

  async renameTake(takeId: string, name: string): Promise<void> {
    const { takes, takeSync } = this.dependencies;
    takes.updateTake(takeId, { name, renamePending: true });
    await takeSync.sendPendingName(takeId);
  }

  /** `strength` 0 restores the unsmoothed keys. */
  smoothTake({ id: takeId, actionName, name }: Take, strength: number): Promise<void> {
    const smoothed = strength > 0;
    return this.runCommand(
      { type: 'smoothTake', takeId, actionName, strength },
      smoothed ? `${name} smoothed` : `Smoothing removed from ${name}`,
      () => this.dependencies.takes.updateTake(takeId, { smoothed, smoothingStrength: strength, baked: false }),
    );
  }

  bakeTake({ id: takeId, actionName, name }: Take): Promise<void> {
    return this.runCommand({ type: 'bakeTake', takeId, actionName }, `${name} baked to world`, () =>
      this.dependencies.takes.updateTake(takeId, { baked: true }),
    );
  }

  setActiveTake({ id: takeId, name }: Take): Promise<void> {
    return this.runCommand({ type: 'setActiveTake', takeId }, `${name} is now in use`);
  }

  /** Deletes the take from Blender, then from the phone. */
  deleteTakeEverywhere({ id: takeId, name }: Take): Promise<void> {
    return this.runCommand({ type: 'deleteTake', takeId }, `${name} deleted`, () =>
      this.dependencies.takes.deleteTake(takeId),
    );
  }

  private async runCommand(command: ReviewCommand, successTitle: string, onSuccess?: () => void): Promise<void> {
    const { link, notices } = this.dependencies;
    const { takeId, type } = command;
    if (this.operations.get(takeId)?.status === 'running') return;

    const setProgress = (completedFraction: number | null): void =>
      this.setOperation(takeId, { type, status: 'running', completedFraction });
    setProgress(null);
    const result = await link.sendCommand(command, setProgress);

    const onRetry = (): void => void this.runCommand(command, successTitle, onSuccess);
    if (result.status === 'ok') onSuccess?.();
    this.applyResult(takeId, result);
    this.setOperation(takeId, result.status === 'timeout' ? { type, status: 'timeout', onRetry } : null);
    notices.showNotice(
      result.status === 'ok'
        ? { kind: 'success', title: successTitle }
        : createFailureNotice(FAILURE_TITLES[type], result, onRetry),
    );
  }

  private applyResult(takeId: string, result: CommandResult): void {
    if (result.status === 'ok' && result.take) {
      this.missingTakeIds.delete(takeId);
      this.dependencies.takes.applySummary(result.take);
    } else if (result.status === 'error' && result.errorCode === 'take_not_found') {
      this.missingTakeIds.add(takeId);
    }
  }

  private setOperation(takeId: string, operation: TakeOperation | null): void {
    if (operation) this.operations.set(takeId, operation);
    else this.operations.delete(takeId);
  }
}
