export interface SystemService {
  appVersion: string;
  /** The name that Blender shows when it asks for approval. */
  deviceName: string;
  /** Returns a cryptographically random version 4 UUID. */
  createUuid(): string;
  openAppSettings(): void;
}
