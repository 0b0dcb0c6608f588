import { z } from 'zod';

import { MAX_INCOMING_MESSAGE_LENGTH, MAX_NESTING_DEPTH, MAX_PORT, MIN_PORT, PROTOCOL_VERSION } from './constants';

const MAX_CAMERA_NAMES = 100;
const MAX_MISSING_RANGES = 60;

/** Checks the length first: `z.array().max()` would validate every element of an oversized array. */
function createBoundedArraySchema<Element extends z.ZodType>(element: Element, maxLength: number) {
  return z
    .unknown()
    .refine((value) => Array.isArray(value) && value.length <= maxLength)
    .pipe(z.array(element));
}

const countSchema = z.int().nonnegative();
const fractionSchema = z.number().min(0).max(1);
const requestIdSchema = z.string().optional();
const computerFields = {
  computerId: z.string().nullable().default(null),
  computerName: z.string().nullable().default(null),
};

const takeSummarySchema = z.object({
  takeId: z.string(),
  name: z.string(),
  actionName: z.string(),
  cameraName: z.string(),
  frameCount: countSchema,
  durationSeconds: z.number().nonnegative(),
  smoothingStrength: fractionSchema,
  baked: z.boolean(),
});

const sceneStateSchema = z.object({
  revision: countSchema,
  fileName: z.string().nullable(),
  sceneFps: z.number().positive(),
  renderAspect: z.number().positive(),
  currentFrame: z.number(),
  cameraName: z.string().nullable(),
  cameraNames: createBoundedArraySchema(z.string(), MAX_CAMERA_NAMES),
  cameraIssue: z.enum(['hidden', 'not_editable']).nullable(),
  overridingConstraintName: z.string().nullable(),
  focusDistanceMeters: z.number().nonnegative(),
  fStop: z.number().nonnegative(),
  depthOfFieldEnabled: z.boolean(),
  controlOwner: z.enum(['none', 'self', 'other']),
  controlPaused: z.boolean(),
  activeTakeId: z.string().nullable(),
  interruptedTakeId: z.string().nullable(),
  playback: z
    .object({ takeId: z.string(), startFrame: z.number(), endFrame: z.number(), paused: z.boolean() })
    .nullable(),
  previewIssue: z.enum(['no_3d_view', 'no_camera', 'draw_failed']).nullable(),
});

const previewFrameSchema = z.object({
  frameId: countSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  // The native image decoder rejects bad base64. Scanning it here would delay poses on every frame.
  jpegBase64: z.string(),
});

const sequenceRangeSchema = z.tuple([countSchema, countSchema]).refine(([first, last]) => first <= last);

const incomingMessageSchema = z.discriminatedUnion('t', [
  z
    .object({
      t: z.literal('hello_ack'),
      ver: z.string(),
      camera: z.string().nullable().default(null),
      fps: z.number().positive(),
      protocolVersion: z.number().optional(),
      scene: sceneStateSchema.optional(),
      ...computerFields,
    })
    .transform(({ ver, camera, fps, protocolVersion, scene, computerId, computerName }) => ({
      type: 'helloAck' as const,
      addon: {
        version: ver,
        supportsExtension: protocolVersion === PROTOCOL_VERSION,
        cameraName: camera,
        sceneFps: fps,
        computerId,
        computerName,
      },
      scene,
    })),
  z
    .object({
      t: z.literal('ok'),
      of: z.string(),
      requestId: requestIdSchema,
      take: takeSummarySchema.optional(),
      remainingRangeSeconds: z.number().optional(),
      focusDistanceMeters: z.number().positive().optional(),
    })
    .transform(({ t, of, requestId, ...reply }) => ({ type: 'reply' as const, requestType: of, requestId, reply })),
  z
    .object({
      t: z.literal('rec_done'),
      action: z.string(),
      frames: countSchema,
      requestId: requestIdSchema,
      take: takeSummarySchema.optional(),
    })
    .transform(({ action, frames, requestId, take }) => ({
      type: 'reply' as const,
      requestType: 'rec',
      requestId,
      reply: { savedTake: { actionName: action, frameCount: frames }, take },
    })),
  z
    .object({
      t: z.literal('rec_missing'),
      requestId: z.string(),
      missingRanges: createBoundedArraySchema(sequenceRangeSchema, MAX_MISSING_RANGES),
    })
    .transform(({ t, requestId, ...reply }) => ({ type: 'reply' as const, requestType: 'rec', requestId, reply })),
  z
    .object({
      t: z.literal('err'),
      of: z.string(),
      msg: z.string(),
      requestId: requestIdSchema,
      errorCode: z.string().nullable().default(null),
    })
    .transform(({ t, of, msg, ...fields }) => ({ type: 'error' as const, requestType: of, message: msg, ...fields })),
  z
    .object({ t: z.literal('progress'), of: z.string(), requestId: requestIdSchema, fraction: fractionSchema })
    .transform(({ t, of, ...fields }) => ({ type: t, requestType: of, ...fields })),
  z.object({ t: z.literal('pong'), n: z.int() }).transform(({ t, n }) => ({ type: t, pingNumber: n })),
  z
    .object({
      t: z.literal('announce'),
      host: z.string(),
      port: z.int().min(MIN_PORT).max(MAX_PORT),
      ...computerFields,
    })
    .transform(({ t, ...computer }) => ({ type: t, computer })),
  sceneStateSchema
    .extend({ t: z.literal('scene_state') })
    .transform(({ t, ...scene }) => ({ type: 'sceneState' as const, scene })),
  previewFrameSchema
    .extend({ t: z.literal('preview_frame') })
    .transform(({ t, ...frame }) => ({ type: 'previewFrame' as const, frame })),
]);

export type TakeSummary = z.output<typeof takeSummarySchema>;
export type SceneState = z.output<typeof sceneStateSchema>;
export type PreviewFrame = z.output<typeof previewFrameSchema>;
export type IncomingMessage = z.output<typeof incomingMessageSchema>;
export type HelloAck = Extract<IncomingMessage, { type: 'helloAck' }>;
export type CommandResponse = Extract<IncomingMessage, { type: 'reply' | 'error' | 'progress' }>;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Returns null for a message that is malformed, of an unknown type or past a limit. */
export function parseIncomingMessage(text: string): IncomingMessage | null {
  if (text.length > MAX_INCOMING_MESSAGE_LENGTH) return null;
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return null;
  }
  if (exceedsDepth(value, MAX_NESTING_DEPTH)) return null;
  return incomingMessageSchema.safeParse(value).data ?? null;
}
