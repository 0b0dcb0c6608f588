import { makeAutoObservable } from 'mobx';

import type { TakeSummary } from '@/link/incomingMessages';
import type { FileService } from '@/services/files';
import { decodeRecords } from '@/storage/decoders';
import { takeSchema, type Take } from '@/storage/take';
import type { VersionedFile } from '@/storage/versionedFile';

import type { NoticeStore } from './noticeStore';
import { STORE_OPTIONS } from './storeOptions';

/** The phone's list of takes. The keys themselves are in the .blend file. */
export class TakeStore {
  /** Newest first. A changed take is a new object. */
  all: readonly Take[] = [];

  constructor(
    private readonly file: VersionedFile,
    private readonly files: FileService,
    private readonly notices: NoticeStore,
  ) {
    makeAutoObservable(this, {}, STORE_OPTIONS);
  }

  get nextTakeNumber(): number {
    return this.all.reduce((highestNumber, take) => Math.max(highestNumber, take.takeNumber), 0) + 1;
  }

  async loadTakes(): Promise<void> {
    const storedTakes = (await this.file.load(decodeRecords(takeSchema))) ?? [];
    this.setTakes(
      storedTakes.map((take) =>
        take.status === 'recording' ? { ...take, status: 'failed', failureReason: 'appClosed' } : take,
      ),
    );
  }

  getTake(takeId: string): Take | null {
    return this.all.find((take) => take.id === takeId) ?? null;
  }

  createTake(fields: Pick<Take, 'id' | 'profileId' | 'computerId' | 'fileName' | 'fps'>): Take {
    const take: Take = {
      ...fields,
      takeNumber: this.nextTakeNumber,
      name: `Take ${this.nextTakeNumber}`,
      startedAt: new Date().toISOString(),
      durationMs: 0,
      frameCount: 0,
      actionName: '',
      smoothed: false,
      smoothingStrength: 0,
      baked: false,
      starred: false,
      hasThumbnail: false,
      status: 'recording',
      failureReason: null,
      stopPending: true,
      renamePending: false,
    };
    this.saveTakes([take, ...this.all]);
    // Written at once, so that the take can be reconciled after an app kill.
    void this.file.flush();
    return take;
  }

  updateTake(takeId: string, changes: Partial<Omit<Take, 'id'>>): void {
    this.saveTakes(this.all.map((take) => (take.id === takeId ? { ...take, ...changes } : take)));
  }

  /** Adopts what Blender reports, since the artist can also edit a take there. */
  applySummary(summary: TakeSummary): void {
    const take = this.getTake(summary.takeId);
    if (!take) return;
    this.updateTake(take.id, {
      name: take.renamePending ? take.name : summary.name || take.name,
      renamePending: take.renamePending && summary.name !== take.name,
      actionName: summary.actionName,
      frameCount: summary.frameCount,
      durationMs: Math.round(summary.durationSeconds * 1000),
      smoothed: summary.smoothingStrength > 0,
      smoothingStrength: summary.smoothingStrength,
      baked: summary.baked,
    });
  }

  deleteTake(takeId: string): void {
    const fileName = getThumbnailFileName(takeId);
    this.saveTakes(this.all.filter((take) => take.id !== takeId));
    this.files.deleteFile(fileName).catch(() => this.notices.reportStorageIssue({ kind: 'writeFailed', fileName }));
  }

  getThumbnailUri(take: Take): string | null {
    return take.hasThumbnail ? this.files.getImageUri(getThumbnailFileName(take.id)) : null;
  }

  saveThumbnail(takeId: string, jpegBase64: string): void {
    const fileName = getThumbnailFileName(takeId);
    this.files.writeJpeg(fileName, jpegBase64).then(
      () => this.updateTake(takeId, { hasThumbnail: true }),
      () => this.notices.reportStorageIssue({ kind: 'writeFailed', fileName }),
    );
  }

  private saveTakes(takes: readonly Take[]): void {
    this.setTakes(takes);
    this.file.save(() => this.all);
  }

  private setTakes(takes: readonly Take[]): void {
    this.all = takes;
  }
}

function getThumbnailFileName(takeId: string): string {
  return `thumbnail-${takeId}.jpg`;
}
