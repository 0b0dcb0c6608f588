import { sortBy } from 'remeda';

import type { SequenceRange } from '@/link/commands';
import type { TakeSummary } from '@/link/incomingMessages';

import type { Pose } from './messages';

const MAX_MISSING_RANGES = 60;
const FRAME_TOLERANCE = 1e-6;

interface TakeTiming {
  fps: number;
  startFrame: number;
  firstSequenceNumber: number;
}

/** The poses of one take, which stand in for its keys. */
export class Take {
  /** False while the take records, and after an interruption. */
  isComplete = false;
  /** True from the first stop command, although the take may still wait for resent poses. */
  isStopped = false;
  private readonly posesBySequenceNumber = new Map<number, Pose>();
  private writtenPoses: Pose[] = [];

  constructor(
    readonly summary: TakeSummary,
    readonly timing: TakeTiming,
  ) {}

  addPose(pose: Pose): void {
    if (this.isComplete || pose.sequenceNumber < this.timing.firstSequenceNumber) return;
    this.posesBySequenceNumber.set(pose.sequenceNumber, pose);
  }

  listMissingRanges(lastSequenceNumber: number): SequenceRange[] {
    const ranges: SequenceRange[] = [];
    let expectedNumber = this.timing.firstSequenceNumber;
    const receivedNumbers = this.listPoses(lastSequenceNumber).map((pose) => pose.sequenceNumber);
    for (const receivedNumber of [...receivedNumbers, lastSequenceNumber + 1]) {
      if (receivedNumber > expectedNumber) ranges.push([expectedNumber, receivedNumber - 1]);
      expectedNumber = receivedNumber + 1;
    }
    return ranges.slice(0, MAX_MISSING_RANGES);
  }

  writeKeys(lastSequenceNumber = Infinity): void {
    this.writtenPoses = this.listPoses(lastSequenceNumber);
    const [firstPose, lastPose] = [this.writtenPoses[0], this.writtenPoses.at(-1)];
    if (!firstPose || !lastPose) return;
    const { fps } = this.timing;
    const intervalCount = Math.floor((lastPose.timestampSeconds - firstPose.timestampSeconds) * fps + FRAME_TOLERANCE);
    this.summary.frameCount = intervalCount + 1;
    this.summary.durationSeconds = intervalCount / fps;
  }

  findPose(elapsedSeconds: number): Pose | undefined {
    const timestampSeconds = (this.writtenPoses[0]?.timestampSeconds ?? 0) + elapsedSeconds;
    return this.writtenPoses.findLast((pose) => pose.timestampSeconds <= timestampSeconds);
  }

  private listPoses(lastSequenceNumber: number): Pose[] {
    const poses = sortBy(Array.from(this.posesBySequenceNumber.values()), (pose) => pose.sequenceNumber);
    return poses.filter((pose) => pose.sequenceNumber <= lastSequenceNumber);
  }
}
