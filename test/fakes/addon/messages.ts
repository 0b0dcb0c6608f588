import { mapKeys, pick } from 'remeda';
import { z } from 'zod';

import type { SequenceRange } from '@/link/commands';
import { MAX_NAME_CODE_POINTS } from '@/link/constants';
import type { TakeSummary } from '@/link/incomingMessages';

const FIELD_NAMES: Record<string, string> = {
  t: 'type',
  want: 'requestedTransport',
  seq: 'sequenceNumber',
  ts: 'timestampSeconds',
  p: 'position',
  q: 'rotation',
  fl: 'focalLengthMm',
  d: 'focusDistanceMeters',
  n: 'pingNumber',
  action: 'actionName',
};

const BASE_PROTOCOL_KEYS = [...Object.keys(FIELD_NAMES), 'on', 'fps', 'name', 'strength'];

const number = z.number();
const fraction = number.min(0).max(1);
const takeId = z.string();

const appMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    requestedTransport: z.enum(['ws', 'udp']),
    protocolVersion: number.optional(),
    deviceName: z.string().optional(),
    token: z.string().optional(),
    pairingCode: z.string().optional(),
    discoveryOnly: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('pose'),
    sequenceNumber: z.int(),
    timestampSeconds: number,
    position: z.tuple([number, number, number]).optional(),
    rotation: z.tuple([number, number, number, number]),
    focalLengthMm: number.positive().optional(),
    recenterCount: z.int().optional(),
    focusDistanceMeters: number.positive().optional(),
    fStop: number.positive().optional(),
    depthOfFieldEnabled: z.boolean().optional(),
    takeId: takeId.optional(),
  }),
  z.object({ type: z.literal('ping'), pingNumber: z.int() }),
  z.object({ type: z.literal('preview_ack'), frameId: z.int() }),
  z.object({
    type: z.literal('rec'),
    on: z.boolean(),
    fps: number.positive().optional(),
    name: z.string().optional(),
    takeId: takeId.optional(),
    firstSequenceNumber: z.int().optional(),
    startTimestamp: number.optional(),
    lastSequenceNumber: z.int().optional(),
  }),
  z.object({
    type: z.literal('focus'),
    focusDistanceMeters: number.positive(),
    normalizedPoint: z.tuple([fraction, fraction]).optional(),
    measureOnly: z.boolean().optional(),
  }),
  z.object({ type: z.literal('smooth'), actionName: z.string(), strength: fraction, takeId: takeId.optional() }),
  z.object({ type: z.literal('bake'), actionName: z.string(), takeId: takeId.optional() }),
  z.object({ type: z.literal('acquire_control'), streamId: z.string() }),
  z.object({ type: z.literal('release_control') }),
  z.object({ type: z.literal('get_take'), takeId }),
  z.object({ type: z.literal('set_active_take'), takeId }),
  z.object({ type: z.literal('rename_take'), takeId, name: z.string() }),
  z.object({ type: z.literal('delete_take'), takeId }),
  z.object({ type: z.literal('play_take'), takeId, paused: z.boolean(), frame: number.optional() }),
  z.object({ type: z.literal('stop_playback') }),
  z.object({ type: z.literal('select_camera'), cameraName: z.string() }),
  z.object({ type: z.literal('create_camera') }),
  z.object({ type: z.literal('start_preview'), longSidePixels: z.literal([640, 960, 1280]) }),
  z.object({ type: z.literal('stop_preview') }),
]);

const envelopeSchema = z.looseObject({ type: z.string(), requestId: z.string().optional() });

export type Envelope = z.output<typeof envelopeSchema>;
export type AppMessage = z.output<typeof appMessageSchema>;
export type MessageOfType<Type extends AppMessage['type']> = Extract<AppMessage, { type: Type }>;
export type Pose = MessageOfType<'pose'>;
export type AppCommand = Exclude<AppMessage, MessageOfType<'hello' | 'pose' | 'ping' | 'preview_ack'>>;

export class ProtocolError extends Error {
  constructor(
    readonly errorCode: string,
    message: string,
  ) {
    super(message);
  }
}

export type Reply =
  | { type: 'ok'; take?: TakeSummary; remainingRangeSeconds?: number; focusDistanceMeters?: number }
  | { type: 'progress'; fraction: number }
  | { type: 'rec_done'; take: TakeSummary }
  | { type: 'rec_missing'; missingRanges: SequenceRange[] };

/** Returns the message with its short keys renamed, or null when it has no type to reply to. */
export function parseEnvelope(text: string, supportsExtension: boolean): Envelope | null {
  try {
    const wireMessage: Record<string, unknown> = JSON.parse(text);
    const knownFields = supportsExtension ? wireMessage : pick(wireMessage, BASE_PROTOCOL_KEYS);
    return envelopeSchema.parse(mapKeys(knownFields, (key) => FIELD_NAMES[key] ?? key));
  } catch {
    return null;
  }
}

export function validateMessage(envelope: Envelope): AppMessage {
  const { data: message, error } = appMessageSchema.safeParse(envelope);
  if (error) throw new ProtocolError('invalid_message', z.prettifyError(error));
  if ('name' in message && Array.from(message.name ?? '').length > MAX_NAME_CODE_POINTS) {
    throw new ProtocolError('limit_exceeded', `name must have at most ${MAX_NAME_CODE_POINTS} code points`);
  }
  return message;
}

export function encodeReply(reply: Reply | ProtocolError, request: Envelope, usesExtension: boolean): string {
  const encodeFields = (baseFields: object, extensionFields: object) =>
    JSON.stringify(usesExtension ? { ...baseFields, requestId: request.requestId, ...extensionFields } : baseFields);

  if (reply instanceof ProtocolError) {
    return encodeFields({ t: 'err', of: request.type, msg: reply.message }, { errorCode: reply.errorCode });
  }
  const { type, ...fields } = reply;
  if (reply.type !== 'rec_done') return encodeFields({ t: type, of: request.type }, fields);
  return encodeFields({ t: type, action: reply.take.actionName, frames: reply.take.frameCount }, fields);
}
