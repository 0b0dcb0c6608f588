import { makeAutoObservable, reaction, when } from 'mobx';

import type { AddonLink } from '@/link/addonLink';
import type { Command } from '@/link/commands';
import { COMMAND_TIMEOUT_MS } from '@/link/constants';
import type { PreviewFrame } from '@/link/incomingMessages';
import type { Unsubscribe } from '@/services/subscription';
import type { Take } from '@/storage/take';

import { createFailureNotice } from './commandFailures';
import type { ConnectionStore } from './connectionStore';
import type { NoticeStore } from './noticeStore';
import type { PreviewStore } from './previewStore';
import { STORE_OPTIONS } from './storeOptions';
import type { TakeStore } from './takeStore';
import type { TrackerStore } from './trackerStore';

interface Dependencies {
  connection: ConnectionStore;
  link: AddonLink;
  notices: NoticeStore;
  preview: PreviewStore;
  takes: TakeStore;
  tracker: TrackerStore;
}

/** Plays a take in Blender. `ConnectionStore.playback` has the state that Blender reports. */
export class PlaybackStore {
  /** The newest frame that the scrubber asked for, until Blender has accepted it. */
  private seekFrame: number | null = null;
  private lastRequest: Promise<unknown> = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable(this, {}, STORE_OPTIONS);
  }

  /** Null also while Blender plays a take that this phone does not list. */
  get take(): Take | null {
    const { connection, takes } = this.dependencies;
    return connection.playback && takes.getTake(connection.playback.takeId);
  }

  get currentFrame(): number {
    return this.dependencies.connection.scene?.currentFrame ?? 0;
  }

  addSubscriptions(): Unsubscribe[] {
    const { connection, link, tracker } = this.dependencies;
    return [
      link.addListener('previewFrame', this.saveMissingThumbnail),
      reaction(
        () => tracker.isScreenOpen,
        (isOpen) => {
          if (!isOpen && connection.playback) void this.stopPlayback();
        },
      ),
    ];
  }

  /** Resolves to true once Blender reports that the take is playing. */
  async playTake(takeId: string): Promise<boolean> {
    const { connection, preview } = this.dependencies;
    if (!(await this.sendCommand({ type: 'playTake', takeId, paused: false }))) return false;
    preview.setPrefersPhoneCamera(false);
    return when(() => connection.playback?.takeId === takeId, { timeout: COMMAND_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
  }

  async setPaused(paused: boolean): Promise<void> {
    const { playback } = this.dependencies.connection;
    if (playback)
      await this.sendCommand({ type: 'playTake', takeId: playback.takeId, paused, frame: this.currentFrame });
  }

  /** Pauses at `frame`. One command is in flight at a time, so a drag builds no backlog in a slow scene. */
  async seekToFrame(frame: number): Promise<void> {
    const { playback } = this.dependencies.connection;
    if (!playback) return;
    const isSeeking = this.seekFrame !== null;
    this.seekFrame = frame;
    if (isSeeking) return;

    await this.sendCommand({ type: 'playTake', takeId: playback.takeId, paused: true, frame });
    const newestFrame = this.seekFrame;
    this.seekFrame = null;
    if (newestFrame !== null && newestFrame !== frame) await this.seekToFrame(newestFrame);
  }

  async stopPlayback(): Promise<void> {
    this.seekFrame = null;
    await this.sendCommand({ type: 'stopPlayback' });
  }

  /** Waits for the previous command, whose resent datagram could otherwise restart a stopped playback. */
  private async sendCommand(command: Command): Promise<boolean> {
    const { link, notices } = this.dependencies;
    const request = this.lastRequest.then(() => link.sendCommand(command));
    this.lastRequest = request;
    const result = await request;
    if (result.status !== 'ok') {
      const title = command.type === 'playTake' ? 'Couldn’t play the take' : 'Couldn’t go back to live';
      notices.showNotice(createFailureNotice(title, result, () => void this.sendCommand(command)));
    }
    return result.status === 'ok';
  }

  /** A take that was recorded without Blender's preview gets its thumbnail when it is first played. */
  private saveMissingThumbnail({ jpegBase64 }: PreviewFrame): void {
    const { connection, takes } = this.dependencies;
    // At the first frame, the preview can still show the live camera.
    const hasAdvanced = connection.playback !== null && this.currentFrame > connection.playback.startFrame;
    if (hasAdvanced && this.take && !this.take.hasThumbnail) takes.saveThumbnail(this.take.id, jpegBase64);
  }
}
