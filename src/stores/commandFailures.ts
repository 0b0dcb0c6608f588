import type { CommandFailure } from '@/link/commands';

import type { Notice } from './noticeStore';

const ERROR_DESCRIPTIONS = new Map([
  ['busy', 'Another phone is controlling the camera.'],
  ['control_required', 'The phone doesn’t have the camera yet. Try again.'],
  ['control_paused', 'Control is paused. Press Resume in Blender.'],
  ['no_camera', 'The scene has no camera.'],
  ['camera_not_found', 'That camera is no longer in the scene.'],
  ['camera_not_editable', 'That camera is linked from another file and can’t be changed.'],
  ['take_not_found', 'This take isn’t in the file that is open in Blender.'],
  ['no_keyframes', 'This take has no keyframes.'],
  ['operation_in_progress', 'Blender is still recording, baking or rendering. Try again when it’s done.'],
]);

function describeFailure(failure: CommandFailure): string {
  switch (failure.status) {
    case 'error':
      return ERROR_DESCRIPTIONS.get(failure.errorCode ?? '') ?? failure.message;
    case 'timeout':
      return 'Blender didn’t answer in time.';
    case 'disconnected':
      return 'The phone isn’t connected to Blender.';
    case 'unsupported':
      return 'This needs a newer version of the add-on.';
  }
}

/** `onRetry` is offered only after a timeout, because repeating a refused command gives the same answer. */
export function createFailureNotice(title: string, failure: CommandFailure, onRetry?: () => void): Notice {
  return {
    kind: 'error',
    title,
    message: describeFailure(failure),
    onRetry: failure.status === 'timeout' ? onRetry : undefined,
  };
}
