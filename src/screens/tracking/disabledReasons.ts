import type { Stores } from '@/stores/loadStores';
import type { RecordBlocker } from '@/stores/recordingStore';

// Each function returns what a disabled control says when it is tapped, or null while the control is enabled.

const BLOCKER_REASONS: Record<RecordBlocker, string> = {
  notLive: 'Connect to Blender first',
  busy: 'Another phone has the camera',
  playback: 'Go back to live first',
  acquiring: 'Still connecting to the camera',
  noCamera: 'Add a camera to the scene first',
  cameraNotEditable: 'Choose a camera that isn’t linked',
  paused: 'Press Resume in Blender first',
  noPose: 'Wait for tracking to start',
  saving: 'The last take is still saving',
};

export function getTakeInProgressReason({ recording }: Stores): string | null {
  return recording.phase === 'countdown' || recording.phase === 'recording' ? 'Stop recording first' : null;
}

export function getRecordDisabledReason({ recording }: Stores): string | null {
  return recording.blocker && BLOCKER_REASONS[recording.blocker];
}

/** For the controls that need the protocol extension. */
export function getSceneControlDisabledReason({ connection }: Stores): string | null {
  if (!connection.isLive) return BLOCKER_REASONS.notLive;
  return connection.supportsExtension ? null : 'This needs a newer version of the add-on';
}

export function getCameraPickerDisabledReason(stores: Stores): string | null {
  return getTakeInProgressReason(stores) ?? getSceneControlDisabledReason(stores);
}
