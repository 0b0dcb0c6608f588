import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { round } from 'remeda';

import type { Take, TakeFailureReason } from '@/storage/take';
import type { TakeAvailability } from '@/stores/reviewStore';

/** Follows the phone's 12-hour or 24-hour convention. */
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export const FAILURE_LABELS: Record<TakeFailureReason, string> = {
  disconnected: 'Failed: connection dropped',
  backgrounded: 'Failed: app in background',
  appClosed: 'Failed: app closed',
  trackingStopped: 'Failed: tracking stopped',
  stoppedInBlender: 'Failed: stopped in Blender',
  timeout: 'Failed: no answer',
};

export function formatDay(date: string): string {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return format(date, isThisYear(date) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

function formatDuration(durationMs: number): string {
  const seconds = round(durationMs / 1000, 1);
  if (seconds < 60) return `${seconds.toFixed(1)} s`;
  return `${Math.floor(seconds / 60)} min ${Math.floor(seconds % 60)} s`;
}

export function describeTiming({ startedAt, durationMs }: Take): string {
  return `${TIME_FORMAT.format(new Date(startedAt))} · ${formatDuration(durationMs)}`;
}

export function describeFrames({ frameCount, fps, status }: Take): string {
  return `${frameCount} ${frameCount === 1 ? 'frame' : 'frames'}${status === 'failed' ? ' kept' : ''} · ${fps} FPS`;
}

/** Returns why Blender cannot act on `take`, or null when it can. */
export function describeAvailability(
  availability: TakeAvailability,
  take: Take,
  computerName = 'another computer',
): string | null {
  switch (availability) {
    case 'available':
      return null;
    case 'notConnected':
      return 'Connect to Blender first.';
    case 'otherComputer':
      return `This take was recorded on ${computerName}. Connect to it, or open its file on this computer.`;
    case 'otherFile':
      return `This take is in ${take.fileName ?? 'another file'}. Open that file in Blender to work with it.`;
    case 'deletedInBlender':
      return 'This take is no longer in the Blender file. It was deleted there, or the file wasn’t saved.';
    case 'unsaved':
      return take.stopPending
        ? 'Blender hasn’t saved this take yet.'
        : 'None of this take’s frames were saved in Blender.';
  }
}
