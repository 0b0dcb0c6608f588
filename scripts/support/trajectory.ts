import { setTimeout as sleep } from 'node:timers/promises';

import { quat } from 'gl-matrix';
import { times } from 'remeda';

import { composeRotation } from '@/motion/rotations';
import type { CameraPose } from '@/motion/types';
import type { TrackerSample } from '@/services/tracker';

/** Samples with increasing timestamps. */
export type Trajectory = readonly [TrackerSample, ...TrackerSample[]];

export function createNormalSample(timestampSeconds: number, { position, rotation }: CameraPose): TrackerSample {
  return { timestampSeconds, position, rotation, trackingState: 'normal', limitedReason: null };
}

function getHandheldSample(timestampSeconds: number): TrackerSample {
  const getSine = (amplitude: number, frequencyHz: number): number =>
    amplitude * Math.sin(2 * Math.PI * frequencyHz * timestampSeconds);

  // Each sum is a slow deliberate move, plus footsteps near 2 Hz or hand tremor near 8 Hz.
  const rotation = composeRotation(getSine(1.1, 0.09) + getSine(0.002, 7.3), getSine(0.3, 0.17) + getSine(0.002, 8.9));
  quat.rotateZ(rotation, rotation, getSine(0.04, 0.9) + getSine(0.001, 8.1));
  return createNormalSample(timestampSeconds, {
    position: [
      getSine(1.2, 0.11) + getSine(0.015, 0.9),
      getSine(0.25, 0.19) + getSine(0.012, 1.8),
      getSine(-1.6, 0.07) + getSine(0.005, 1.8),
    ],
    rotation,
  });
}

/** Returns a deterministic walk in `landscape-right` that starts at time 0, at the origin, with no rotation. */
export function generateHandheldMotion(durationSeconds: number, sampleRateHz = 60): Trajectory {
  const intervalCount = Math.round(durationSeconds * sampleRateHz);
  return [getHandheldSample(0), ...times(intervalCount, (index) => getHandheldSample((index + 1) / sampleRateHz))];
}

/** Calls `emitSample` at the pace of the timestamps, divided by `speed`. */
export async function playSamples(
  samples: readonly TrackerSample[],
  emitSample: (sample: TrackerSample) => void,
  speed = 1,
): Promise<void> {
  let originMs: number | undefined;
  for (const sample of samples) {
    const sampleTimeMs = (1000 * sample.timestampSeconds) / speed;
    originMs ??= performance.now() - sampleTimeMs;
    const delayMs = originMs + sampleTimeMs - performance.now();
    if (delayMs > 0) await sleep(delayMs);
    emitSample(sample);
  }
}
