import { pick } from 'remeda';

import type { SceneState, TakeSummary } from '@/link/incomingMessages';

import { type MessageOfType, type Pose, ProtocolError, type Reply } from './messages';
import type { CameraView } from './options';
import { Take } from './take';

const RECENT_POSE_COUNT = 240;
const END_FRAME = 250;
const FRAMING_FIELDS = ['position', 'rotation', 'focalLengthMm'] as const;
const FOCUS_FIELDS = ['focusDistanceMeters', 'fStop', 'depthOfFieldEnabled'] as const;

/** The part of `scene_state` that is the same for every session. */
export type SharedSceneState = Omit<SceneState, 'revision' | 'controlOwner'>;

/** One .blend file: its camera, its timeline and its takes. */
export class Scene {
  readonly state: SharedSceneState;
  readonly takes = new Map<string, Take>();
  openTake: Take | null = null;
  private createdTakeCount = 0;
  private streamId: string | null = null;
  /** In ascending order of `sequenceNumber`. */
  private recentPoses: Pose[] = [];
  private framing: Pick<CameraView, (typeof FRAMING_FIELDS)[number]> = {
    position: [0, 0, 0],
    rotation: [0, 0, 0, 1],
    focalLengthMm: 35,
  };

  constructor(fileName: string, sceneFps: number) {
    this.state = {
      fileName,
      sceneFps,
      renderAspect: 16 / 9,
      currentFrame: 1,
      cameraName: 'Camera',
      cameraNames: ['Camera'],
      cameraIssue: null,
      overridingConstraintName: null,
      focusDistanceMeters: 10,
      fStop: 2.8,
      depthOfFieldEnabled: false,
      controlPaused: false,
      activeTakeId: null,
      interruptedTakeId: null,
      playback: null,
      previewIssue: null,
    };
  }

  get isRecording(): boolean {
    return this.openTake?.isStopped === false;
  }

  getState(): SharedSceneState {
    const { currentFrame, cameraName, previewIssue } = this.state;
    return {
      ...this.state,
      currentFrame: Math.floor(currentFrame),
      previewIssue: cameraName === null ? 'no_camera' : previewIssue,
    };
  }

  getCameraView(): CameraView {
    const { playback, currentFrame, sceneFps } = this.state;
    const liveView = { ...this.framing, ...pick(this.state, FOCUS_FIELDS) };
    const pose = playback && this.takes.get(playback.takeId)?.findPose((currentFrame - playback.startFrame) / sceneFps);
    return pose ? { ...liveView, ...pick(pose, [...FRAMING_FIELDS, ...FOCUS_FIELDS]) } : liveView;
  }

  beginStream(streamId: string): void {
    this.interruptTake();
    if (streamId === this.streamId) return;
    this.recentPoses = [];
    this.streamId = streamId;
  }

  applyPose(pose: Pose): void {
    if (pose.takeId !== undefined) return this.takes.get(pose.takeId)?.addPose(pose);
    this.openTake?.addPose(pose);
    if (pose.sequenceNumber <= this.getNewestSequenceNumber()) return;
    this.recentPoses.push(pose);
    if (this.recentPoses.length > RECENT_POSE_COUNT) this.recentPoses.shift();
    if (this.state.controlPaused) return;
    Object.assign(this.framing, pick(pose, FRAMING_FIELDS));
    Object.assign(this.state, pick(pose, FOCUS_FIELDS));
  }

  advanceTimeline(elapsedSeconds: number): void {
    const { playback, sceneFps } = this.state;
    if (this.isRecording || playback?.paused === false) this.state.currentFrame += elapsedSeconds * sceneFps;
    if (playback && this.state.currentFrame > playback.endFrame) this.state.currentFrame = playback.startFrame;
  }

  createTake(summary: Partial<TakeSummary>, requestedFps = this.state.sceneFps, firstSequenceNumber = 0): Take {
    const { cameraName, sceneFps, currentFrame } = this.getState();
    if (cameraName === null) throw new ProtocolError('no_camera', 'the scene has no camera');
    const suffix = String(++this.createdTakeCount).padStart(3, '0');
    const fps = Math.round(sceneFps) === requestedFps ? sceneFps : requestedFps;
    const names = { takeId: `take-${suffix}`, name: 'Take', actionName: `CamAction.${suffix}`, cameraName };
    const take = new Take(
      { ...names, frameCount: 0, durationSeconds: 0, smoothingStrength: 0, baked: false, ...summary },
      { fps, startFrame: currentFrame, firstSequenceNumber },
    );
    this.takes.set(take.summary.takeId, take);
    return take;
  }

  getTake({ takeId, actionName }: { takeId?: string; actionName?: string }): Take {
    const take =
      takeId === undefined
        ? Array.from(this.takes.values()).find(({ summary }) => summary.actionName === actionName)
        : this.takes.get(takeId);
    if (!take) throw new ProtocolError('take_not_found', `the open file has no take ${takeId ?? actionName}`);
    return take;
  }

  /** True for a start command that the app repeats after a timeout. */
  isRecordingTake(takeId: string | undefined): boolean {
    return this.isRecording && this.openTake?.summary.takeId === takeId;
  }

  startTake(command: MessageOfType<'rec'>): Reply {
    if (!this.isRecording) this.interruptTake();
    this.openTake ??= this.beginRecording(command);
    const remainingFrameCount = Math.max(0, END_FRAME - this.openTake.timing.startFrame);
    return { type: 'ok', remainingRangeSeconds: remainingFrameCount / this.state.sceneFps };
  }

  stopTake({ takeId = this.openTake?.summary.takeId, lastSequenceNumber }: MessageOfType<'rec'>): Reply {
    const take = this.getTake({ takeId });
    take.isStopped = true;
    if (!take.isComplete) {
      const missingRanges = lastSequenceNumber === undefined ? [] : take.listMissingRanges(lastSequenceNumber);
      if (missingRanges.length > 0) return { type: 'rec_missing', missingRanges };
      this.writeTake(take, lastSequenceNumber);
      take.isComplete = true;
    }
    if (take.summary.frameCount === 0) throw new ProtocolError('no_keyframes', 'no keyframes');
    return { type: 'rec_done', take: take.summary };
  }

  interruptTake(): void {
    if (!this.openTake) return;
    this.state.interruptedTakeId = this.openTake.summary.takeId;
    this.writeTake(this.openTake);
  }

  private beginRecording(command: MessageOfType<'rec'>): Take {
    if (this.state.controlPaused) throw new ProtocolError('control_paused', 'control is paused in Blender');
    if (this.state.cameraIssue === 'not_editable') {
      throw new ProtocolError('camera_not_editable', 'the camera is linked from a library');
    }
    const { fps, firstSequenceNumber = this.getNewestSequenceNumber() + 1 } = command;
    const take = this.createTake(pick(command, ['takeId', 'name']), fps, firstSequenceNumber);
    this.recentPoses.forEach((pose) => take.addPose(pose));
    this.state.playback = null;
    return take;
  }

  private writeTake(take: Take, lastSequenceNumber?: number): void {
    take.writeKeys(lastSequenceNumber);
    this.state.activeTakeId = take.summary.takeId;
    if (take !== this.openTake) return;
    this.openTake = null;
    this.state.currentFrame = take.timing.startFrame;
  }

  private getNewestSequenceNumber(): number {
    return this.recentPoses.at(-1)?.sequenceNumber ?? -1;
  }
}
