/** Files in the app's storage directory, which is excluded from iCloud Backup. I/O errors reject. */
export interface FileService {
  /** Resolves to null when the file does not exist. */
  readText(fileName: string): Promise<string | null>;
  /** Not atomic: a kill can leave a truncated file. */
  writeText(fileName: string, text: string): Promise<void>;
  /** Not atomic: an existing destination is deleted first. */
  moveFile(sourceName: string, destinationName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  writeJpeg(fileName: string, jpegBase64: string): Promise<void>;
  /** Returns the URI from which an image view loads a file written by `writeJpeg`. */
  getImageUri(fileName: string): string;
}
