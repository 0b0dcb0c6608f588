import type { AddonLink, PoseMessage } from '@/link/addonLink';
import type { CommandResult, SequenceRange } from '@/link/commands';

/** With RESEND_DELAY_MS, this stays below the add-on's rate limit. */
const MAX_POSES_PER_ROUND = 120;
/** Resent datagrams get this long to arrive before the next stop command. */
const RESEND_DELAY_MS = 50;
/** At least 10 s, which is longer than the link needs to move poses off a dead UDP path. */
const MAX_ROUNDS_WITHOUT_PROGRESS = 200;

/** `poses` has consecutive sequence numbers. */
function selectPoses(poses: readonly PoseMessage[], ranges: readonly SequenceRange[]): PoseMessage[] {
  const firstSequenceNumber = poses[0]?.sequenceNumber ?? 0;
  return ranges
    .flatMap(([first, last]) => poses.slice(first - firstSequenceNumber, last - firstSequenceNumber + 1))
    .slice(0, MAX_POSES_PER_ROUND);
}

/**
 * Stops a take and resends the poses that the add-on lacks until it has written the keys.
 * With no `poses`, the add-on writes what it has.
 */
export async function completeTake(
  link: AddonLink,
  takeId: string,
  poses: readonly PoseMessage[],
): Promise<CommandResult> {
  const lastSequenceNumber = poses.at(-1)?.sequenceNumber;
  let previousFirstMissing: number | undefined;
  let roundsWithoutProgress = 0;

  while (roundsWithoutProgress < MAX_ROUNDS_WITHOUT_PROGRESS) {
    const result = await link.sendCommand({ type: 'stopTake', takeId, lastSequenceNumber });
    if (result.status !== 'ok' || !result.missingRanges) return result;

    const firstMissing = result.missingRanges[0]?.[0];
    roundsWithoutProgress = firstMissing === previousFirstMissing ? roundsWithoutProgress + 1 : 0;
    previousFirstMissing = firstMissing;
    for (const pose of selectPoses(poses, result.missingRanges)) link.sendPose({ ...pose, takeId });
    await new Promise((resolve) => setTimeout(resolve, RESEND_DELAY_MS));
  }
  return { status: 'timeout' };
}
