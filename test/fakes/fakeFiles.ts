import type { FileService } from '@/services/files';

export class FakeFiles implements FileService {
  /** File contents by name; base64 for a JPEG. */
  readonly contents: Map<string, string>;
  /** While set, reads reject with it. */
  readError: Error | null = null;
  /** While set, writes, moves and deletions reject with it. */
  writeError: Error | null = null;

  constructor(initialContents: Record<string, string> = {}) {
    this.contents = new Map(Object.entries(initialContents));
  }

  async readText(fileName: string): Promise<string | null> {
    if (this.readError) throw this.readError;
    return this.contents.get(fileName) ?? null;
  }

  async writeText(fileName: string, text: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.contents.set(fileName, text);
  }

  async moveFile(sourceName: string, destinationName: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    const text = this.contents.get(sourceName);
    if (text === undefined) throw new Error(`sourceName ${sourceName} does not exist`);
    this.contents.delete(sourceName);
    this.contents.set(destinationName, text);
  }

  async deleteFile(fileName: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.contents.delete(fileName);
  }

  writeJpeg(fileName: string, jpegBase64: string): Promise<void> {
    return this.writeText(fileName, jpegBase64);
  }

  getImageUri(fileName: string): string {
    return `data:image/jpeg;base64,${this.contents.get(fileName) ?? ''}`;
  }
}
