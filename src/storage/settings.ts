import { z } from 'zod';

import { PRESET_IDS, PRESETS } from '@/motion/presets';

export interface NumberRange {
  min: number;
  max: number;
}

export const SETTING_RANGES = {
  sensitivity: { min: 0.1, max: 3 },
  smoothing: { min: 0, max: 0.95 },
  positionScale: { min: 0.1, max: 10 },
  focalLengthMm: { min: 12, max: 200 },
  moveSpeedMetersPerSecond: { min: 0.1, max: 10 },
} satisfies Record<string, NumberRange>;

export const RECORD_FPS_OPTIONS = [24, 25, 30, 60] as const;
export const PREVIEW_QUALITIES = ['low', 'standard', 'high'] as const;
export const ASPECT_MASKS = ['none', '2.39', '1.85', '4:3', '1:1', '9:16'] as const;

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const settingsSchema = z.object({
  activeProfileId: z.string().nullable(),
  presetId: z.enum(PRESET_IDS),
  modified: z.boolean(),
  sensitivity: createRangeSchema(SETTING_RANGES.sensitivity),
  smoothing: createRangeSchema(SETTING_RANGES.smoothing),
  positionScale: createRangeSchema(SETTING_RANGES.positionScale),
  rotationOnly: z.boolean(),
  levelHorizon: z.boolean(),
  moveSpeedMetersPerSecond: createRangeSchema(SETTING_RANGES.moveSpeedMetersPerSecond),
  recordFps: z.literal(RECORD_FPS_OPTIONS),
  countdownEnabled: z.boolean(),
  stopAtRangeEnd: z.boolean(),
  focalLengthMm: createRangeSchema(SETTING_RANGES.focalLengthMm),
  previewQuality: z.enum(PREVIEW_QUALITIES),
  showHorizon: z.boolean(),
  showThirds: z.boolean(),
  showCenterMark: z.boolean(),
  showSafeAreas: z.boolean(),
  aspectMask: z.enum(ASPECT_MASKS),
});

export type Settings = z.infer<typeof settingsSchema>;
export type RecordFps = Settings['recordFps'];

export const DEFAULT_SETTINGS: Settings = {
  activeProfileId: null,
  presetId: 'handheld',
  modified: false,
  sensitivity: PRESETS.handheld.sensitivity,
  smoothing: PRESETS.handheld.smoothing,
  positionScale: PRESETS.handheld.positionScale,
  rotationOnly: false,
  levelHorizon: false,
  moveSpeedMetersPerSecond: 1,
  recordFps: 24,
  countdownEnabled: false,
  stopAtRangeEnd: false,
  focalLengthMm: 35,
  previewQuality: 'standard',
  showHorizon: true,
  showThirds: false,
  showCenterMark: true,
  showSafeAreas: false,
  aspectMask: 'none',
};
