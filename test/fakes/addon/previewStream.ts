import { isDeepEqual } from 'remeda';

import type { FakeAddonOptions, FrameRequest } from './options';
import type { Scene } from './scene';

const MAX_UNACKNOWLEDGED_FRAMES = 2;
const REPEAT_INTERVAL_MS = 500;

/** The preview of one WebSocket. */
export class PreviewStream {
  private longSidePixels: number | null = null;
  private sentFrameId = 0;
  private acknowledgedFrameId = 0;
  private newestFrame: { request: FrameRequest; jpegBase64: string; sentAtMs: number } | null = null;

  start(longSidePixels: number): void {
    this.longSidePixels = longSidePixels;
    this.acknowledgedFrameId = this.sentFrameId;
    this.newestFrame = null;
  }

  stop(): void {
    this.longSidePixels = null;
  }

  acknowledgeFrame(frameId: number): void {
    this.acknowledgedFrameId = Math.max(this.acknowledgedFrameId, Math.min(frameId, this.sentFrameId));
  }

  /** Returns a `preview_frame` message, or null when none is due. */
  encodeNextFrame(scene: Scene, renderFrame: FakeAddonOptions['renderFrame']): string | null {
    if (this.longSidePixels === null) return null;
    const { renderAspect, previewIssue } = scene.getState();
    if (previewIssue || this.sentFrameId - this.acknowledgedFrameId >= MAX_UNACKNOWLEDGED_FRAMES) return null;

    const width = Math.round(this.longSidePixels * Math.min(1, renderAspect));
    const height = Math.round(this.longSidePixels / Math.max(1, renderAspect));
    const request = { ...scene.getCameraView(), width, height };
    const cachedFrame = isDeepEqual(this.newestFrame?.request, request) ? this.newestFrame : null;
    if (cachedFrame && Date.now() - cachedFrame.sentAtMs < REPEAT_INTERVAL_MS) return null;

    const jpegBase64 = cachedFrame?.jpegBase64 ?? renderFrame(request);
    this.newestFrame = { request, jpegBase64, sentAtMs: Date.now() };
    return JSON.stringify({ t: 'preview_frame', frameId: ++this.sentFrameId, width, height, jpegBase64 });
  }
}
