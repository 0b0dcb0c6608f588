import { z } from 'zod';

export const takeSchema = z.object({
  id: z.string().min(1),
  profileId: z.string(),
  computerId: z.string().nullable(),
  /** The .blend file; null when it was unsaved or the add-on does not report it. */
  fileName: z.string().nullable(),
  takeNumber: z.int().positive(),
  name: z.string().min(1),
  startedAt: z.iso.datetime(),
  durationMs: z.int().nonnegative(),
  fps: z.int().positive(),
  frameCount: z.int().nonnegative(),
  /** Empty until the add-on has written keys. */
  actionName: z.string(),
  smoothed: z.boolean(),
  smoothingStrength: z.number().min(0).max(1),
  baked: z.boolean(),
  starred: z.boolean(),
  hasThumbnail: z.boolean(),
  status: z.enum(['recording', 'saved', 'failed']),
  failureReason: z
    .enum(['disconnected', 'backgrounded', 'appClosed', 'trackingStopped', 'stoppedInBlender', 'timeout'])
    .nullable(),
  /** The add-on has not yet answered a stop command for this take. */
  stopPending: z.boolean(),
  /** The add-on has not yet received the current name. */
  renamePending: z.boolean(),
});

export type Take = z.infer<typeof takeSchema>;
export type TakeFailureReason = NonNullable<Take['failureReason']>;
