import { funnel, uniqueBy } from 'remeda';
import { z } from 'zod';

import type { FileService } from '@/services/files';

import { AtomicJsonFile } from './atomicJsonFile';
import type { Decoded, Decoder } from './decoders';

const CURRENT_VERSION = 1;
const MIN_WRITE_INTERVAL_MS = 500;
/** A file that cannot be used stays untouched, and saves go to the first of these names that is free. */
const FILE_NAME_SUFFIXES = ['', '.1', '.2'];

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export interface StorageIssue {
  kind: 'unreadable' | 'newerVersion' | 'invalidRecords' | 'writeFailed';
  fileName: string;
}

type ReadResult<Value> =
  | { status: 'usable'; file: AtomicJsonFile; data: unknown; decoded: Decoded<Value> }
  | { status: 'unusable'; issueKind: 'unreadable' | 'newerVersion' }
  | { status: 'absent' };

async function readFile<Value>(file: AtomicJsonFile, decode: Decoder<Value>): Promise<ReadResult<Value>> {
  try {
    const text = await file.readText();
    if (text === null) return { status: 'absent' };
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > CURRENT_VERSION) return { status: 'unusable', issueKind: 'newerVersion' };
    const decoded = decode(data);
    return decoded ? { status: 'usable', file, data, decoded } : { status: 'unusable', issueKind: 'unreadable' };
  } catch {
    return { status: 'unusable', issueKind: 'unreadable' };
  }
}

function mergeData(olderData: unknown, newerData: unknown): unknown {
  if (!Array.isArray(olderData) || !Array.isArray(newerData)) return newerData;
  return uniqueBy([...olderData, ...newerData], (record) => JSON.stringify(record));
}

function serializeData(data: unknown): string {
  return JSON.stringify({ version: CURRENT_VERSION, data });
}

/** Stores one JSON value as `{"version": 1, "data": …}`, and never destroys content that it could not decode. */
export class VersionedFile {
  private readonly candidateFiles: AtomicJsonFile[];
  private targetFile: AtomicJsonFile | null = null;
  /** Deleted after the next write, which includes their records. */
  private mergedFiles: AtomicJsonFile[] = [];
  /** Content with invalid records, copied to a backup before the next write. */
  private backupText: string | null = null;
  private getPendingData: (() => unknown) | null = null;
  private writeQueue = Promise.resolve();
  private hasLastWriteFailed = false;
  private readonly writeThrottle = funnel(() => void this.enqueueWrite(), {
    triggerAt: 'both',
    minGapMs: MIN_WRITE_INTERVAL_MS,
  });

  constructor(
    private readonly files: FileService,
    private readonly fileName: string,
    private readonly onIssue: (issue: StorageIssue) => void,
  ) {
    this.candidateFiles = FILE_NAME_SUFFIXES.map((suffix) => new AtomicJsonFile(files, fileName + suffix));
  }

  /** Resolves to null when the file is absent or unusable. Never rejects. */
  async load<Value>(decode: Decoder<Value>): Promise<Value | null> {
    const results = await Promise.all(this.candidateFiles.map((file) => readFile(file, decode)));
    const [primary, ...siblings] = results.filter((result) => result.status === 'usable');
    // An unusable file that precedes a usable one was reported before that one was created.
    const lastResult = results.findLast((result) => result.status !== 'absent');
    if (lastResult?.status === 'unusable') this.reportIssue(lastResult.issueKind);
    if (!primary) return null;

    // Several files are usable when a read error of an earlier launch has cleared.
    const data = siblings.map((sibling) => sibling.data).reduce(mergeData, primary.data);
    const decoded = siblings.length > 0 ? decode(data) : primary.decoded;
    if (!decoded) return null;

    this.targetFile = primary.file;
    this.mergedFiles = siblings.map((sibling) => sibling.file);
    if (decoded.invalidCount > 0) {
      this.backupText = serializeData(data);
      this.reportIssue('invalidRecords');
    }
    if (siblings.length > 0) {
      this.save(() => data);
      await this.flush();
    }
    return decoded.value;
  }

  /** Schedules a write. `getData` runs when the write starts, so a burst of calls serializes the data once. */
  save(getData: () => unknown): void {
    this.getPendingData = getData;
    this.writeThrottle.call();
  }

  /** Writes pending data now, including data whose write failed. Resolves to false if it fails, and never rejects. */
  async flush(): Promise<boolean> {
    this.writeThrottle.cancel();
    await this.enqueueWrite();
    return !this.hasLastWriteFailed;
  }

  private enqueueWrite(): Promise<void> {
    this.writeQueue = this.writeQueue.then(() => this.writePendingData());
    return this.writeQueue;
  }

  private async writePendingData(): Promise<void> {
    const getData = this.getPendingData;
    if (!getData) return;
    this.getPendingData = null;
    try {
      await this.writeText(serializeData(getData()));
      this.hasLastWriteFailed = false;
    } catch {
      this.getPendingData ??= getData;
      if (!this.hasLastWriteFailed) this.reportIssue('writeFailed');
      this.hasLastWriteFailed = true;
    }
  }

  private async writeText(text: string): Promise<void> {
    if (this.backupText !== null) {
      await this.files.writeText(await this.findFreeBackupName(), this.backupText);
      this.backupText = null;
    }
    this.targetFile ??= await this.findAbsentFile();
    await this.targetFile.writeText(text);
    for (const file of this.mergedFiles) await file.deleteFile();
    this.mergedFiles = [];
  }

  private async findAbsentFile(): Promise<AtomicJsonFile> {
    for (const file of this.candidateFiles) {
      if ((await file.readText()) === null) return file;
    }
    throw new Error(`${this.fileName} and all of its sibling files exist and are unusable`);
  }

  private async findFreeBackupName(): Promise<string> {
    for (let index = 1; ; index += 1) {
      const backupName = `${this.fileName}.invalid-${index}`;
      if ((await this.files.readText(backupName)) === null) return backupName;
    }
  }

  private reportIssue(kind: StorageIssue['kind']): void {
    this.onIssue({ kind, fileName: this.fileName });
  }
}
