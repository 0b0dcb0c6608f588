import type { Transport } from '@/link/addonLink';
import { DEFAULT_PORT } from '@/link/constants';

/** A flat grey image of 16 × 9 pixels. */
const TINY_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAJABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AJwBg//Z';

/** The scene camera in the wire frame: +Y up, metres from the last Recenter, quaternion xyzw. */
export interface CameraView {
  position: readonly [number, number, number];
  rotation: readonly [number, number, number, number];
  focalLengthMm: number;
  focusDistanceMeters: number;
  fStop: number;
  depthOfFieldEnabled: boolean;
}

export type FrameRequest = CameraView & { width: number; height: number };

export interface FakeAddonOptions {
  host: string;
  port: number;
  computerName: string;
  computerId: string;
  transports: readonly Transport[];
  supportsExtension: boolean;
  sceneFps: number;
  requiresApproval: boolean;
  /** Returns a JPEG in base64. */
  renderFrame(request: FrameRequest): string;
}

export const DEFAULT_OPTIONS: FakeAddonOptions = {
  host: '192.168.1.20',
  port: DEFAULT_PORT,
  computerName: 'Studio PC',
  computerId: 'b3a7d1f0-52c4-4f86-8e19-7c0d9a6e4b21',
  transports: ['ws', 'udp'],
  supportsExtension: true,
  sceneFps: 24,
  requiresApproval: false,
  renderFrame: () => TINY_JPEG_BASE64,
};
