import type { FileService } from '@/services/files';

function isCompleteJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/**
 * A file that holds either its previous or its new JSON object after a kill at any step. Text goes to a temporary
 * file first and counts as written once that file is complete.
 */
export class AtomicJsonFile {
  private readonly temporaryName: string;

  constructor(
    private readonly files: FileService,
    private readonly fileName: string,
  ) {
    this.temporaryName = `${fileName}.tmp`;
  }

  async readText(): Promise<string | null> {
    return (await this.readTemporaryText()) ?? this.files.readText(this.fileName);
  }

  async writeText(text: string): Promise<void> {
    // After an interrupted move the temporary file is the only copy, and writing to it would truncate it.
    if ((await this.readTemporaryText()) !== null) await this.files.moveFile(this.temporaryName, this.fileName);
    await this.files.writeText(this.temporaryName, text);
    await this.files.moveFile(this.temporaryName, this.fileName);
  }

  async deleteFile(): Promise<void> {
    await this.files.deleteFile(this.fileName);
    await this.files.deleteFile(this.temporaryName);
  }

  private async readTemporaryText(): Promise<string | null> {
    const text = await this.files.readText(this.temporaryName);
    return text !== null && isCompleteJson(text) ? text : null;
  }
}
