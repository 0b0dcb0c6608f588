import type { AxisLocks } from './types';

export const PRESET_IDS = ['handheld', 'dolly', 'crane', 'cinematic', 'raw'] as const;
export type PresetId = (typeof PRESET_IDS)[number];

export interface Preset {
  id: PresetId;
  label: string;
  description: string;
  sensitivity: number;
  smoothing: number;
  positionScale: number;
  axisLocks: AxisLocks;
  /** Amplitude of synthetic shake. No preset adds any. */
  jitter: number;
}

const NEUTRAL_VALUES = { sensitivity: 1, positionScale: 1, axisLocks: { x: false, y: false, z: false }, jitter: 0 };

export const PRESETS: Record<PresetId, Preset> = {
  handheld: {
    ...NEUTRAL_VALUES,
    id: 'handheld',
    label: 'Handheld',
    description: 'Natural movement, minus the tremor',
    smoothing: 0.3,
  },
  dolly: {
    ...NEUTRAL_VALUES,
    id: 'dolly',
    label: 'Dolly',
    description: 'Glides at a fixed height',
    smoothing: 0.7,
    axisLocks: { x: false, y: true, z: false },
  },
  crane: {
    ...NEUTRAL_VALUES,
    id: 'crane',
    label: 'Crane',
    description: 'Sweeps twice as far as you move',
    smoothing: 0.8,
    positionScale: 2,
  },
  cinematic: {
    ...NEUTRAL_VALUES,
    id: 'cinematic',
    label: 'Cinematic',
    description: 'Slow and steady, like a heavy rig',
    sensitivity: 0.8,
    smoothing: 0.85,
  },
  raw: {
    ...NEUTRAL_VALUES,
    id: 'raw',
    label: 'Raw',
    description: 'Exactly what the phone does',
    smoothing: 0,
  },
};
