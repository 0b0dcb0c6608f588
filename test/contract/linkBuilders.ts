import type { AddonLink, LinkEvents, PoseMessage } from '@/link/addonLink';

export const POSE_RATE_HZ = 60;

type RecordedEvents = { [Name in keyof LinkEvents]: LinkEvents[Name][] };

export function recordLinkEvents(link: AddonLink): RecordedEvents {
  const events: RecordedEvents = { state: [], scene: [], statistics: [], previewFrame: [] };
  link.addListener('state', (state) => events.state.push(state));
  link.addListener('scene', (scene) => events.scene.push(scene));
  link.addListener('statistics', (statistics) => events.statistics.push(statistics));
  link.addListener('previewFrame', (frame) => events.previewFrame.push(frame));
  return events;
}

/** Returns one pose of a 60 Hz stream that moves 1 mm along x in each sample. */
export function createPose(sequenceNumber: number, overrides: Partial<PoseMessage> = {}): PoseMessage {
  return {
    sequenceNumber,
    timestampSeconds: 100 + sequenceNumber / POSE_RATE_HZ,
    position: [sequenceNumber / 1000, 0, 0],
    rotation: [0, 0, 0, 1],
    focalLengthMm: 35,
    recenterCount: 0,
    ...overrides,
  };
}

/** Returns the command that starts a 24 FPS take at pose 0 of that stream. */
export function createStartCommand(takeId: string) {
  const startTimestampSeconds = createPose(0).timestampSeconds;
  return { type: 'startTake', takeId, name: 'Take 1', fps: 24, firstSequenceNumber: 0, startTimestampSeconds } as const;
}
