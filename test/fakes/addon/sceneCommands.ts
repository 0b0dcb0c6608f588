import { clamp } from 'remeda';

import { type AppCommand, type MessageOfType, ProtocolError, type Reply } from './messages';
import type { Scene } from './scene';
import type { Take } from './take';

const BAKE_STEP_COUNT = 10;
const CREATED_CAMERA_NAME = 'Phone Camera';

type SceneCommand = Exclude<
  AppCommand,
  MessageOfType<'acquire_control' | 'release_control' | 'start_preview' | 'stop_preview' | 'focus' | 'bake'>
>;

/** Yields one progress reply for each step, and returns the final reply. */
export function* bakeTake({ summary }: Take): Generator<Reply, Reply> {
  for (let step = 1; step < BAKE_STEP_COUNT; step++) yield { type: 'progress', fraction: step / BAKE_STEP_COUNT };
  summary.baked = true;
  return { type: 'ok', take: summary };
}

export function focusCamera(
  scene: Scene,
  command: MessageOfType<'focus'>,
  surfaceDistanceMeters: number | null,
): Reply {
  if (scene.state.cameraName === null) throw new ProtocolError('no_camera', 'the scene has no camera');
  const focusDistanceMeters = command.normalizedPoint ? surfaceDistanceMeters : command.focusDistanceMeters;
  if (focusDistanceMeters === null) throw new ProtocolError('no_surface', 'the focus ray hit nothing');
  if (!command.measureOnly) Object.assign(scene.state, { focusDistanceMeters, depthOfFieldEnabled: true });
  return { type: 'ok', focusDistanceMeters };
}

function playTake(scene: Scene, { takeId, paused, frame }: MessageOfType<'play_take'>): Reply {
  const { summary, timing } = scene.getTake({ takeId });
  const { startFrame } = timing;
  const endFrame = startFrame + summary.durationSeconds * scene.state.sceneFps;
  scene.state.playback = { takeId, startFrame, endFrame, paused };
  scene.state.currentFrame = clamp(frame ?? startFrame, { min: startFrame, max: endFrame });
  return { type: 'ok', take: summary };
}

export function runSceneCommand(scene: Scene, command: SceneCommand): Reply {
  const { state } = scene;
  switch (command.type) {
    case 'rec':
      return command.on ? scene.startTake(command) : scene.stopTake(command);
    case 'get_take':
      return { type: 'ok', take: scene.getTake(command).summary };
    case 'smooth': {
      const { summary } = scene.getTake(command);
      return { type: 'ok', take: Object.assign(summary, { smoothingStrength: command.strength, baked: false }) };
    }
    case 'rename_take':
      return { type: 'ok', take: Object.assign(scene.getTake(command).summary, { name: command.name }) };
    case 'set_active_take': {
      const { summary } = scene.getTake(command);
      state.activeTakeId = summary.takeId;
      return { type: 'ok', take: summary };
    }
    case 'delete_take':
      scene.takes.delete(scene.getTake(command).summary.takeId);
      if (state.playback?.takeId === command.takeId) state.playback = null;
      if (state.activeTakeId === command.takeId) state.activeTakeId = Array.from(scene.takes.keys()).at(-1) ?? null;
      return { type: 'ok' };
    case 'play_take':
      return playTake(scene, command);
    case 'stop_playback':
      state.currentFrame = state.playback?.startFrame ?? state.currentFrame;
      state.playback = null;
      return { type: 'ok' };
    case 'select_camera':
      if (!state.cameraNames.includes(command.cameraName)) {
        throw new ProtocolError('camera_not_found', `the scene has no camera named ${command.cameraName}`);
      }
      Object.assign(state, { cameraName: command.cameraName, playback: null });
      return { type: 'ok' };
    case 'create_camera': {
      const createdCount = state.cameraNames.filter((name) => name.startsWith(CREATED_CAMERA_NAME)).length;
      const cameraName = CREATED_CAMERA_NAME + (createdCount === 0 ? '' : `.${String(createdCount).padStart(3, '0')}`);
      Object.assign(state, { cameraName, cameraNames: [...state.cameraNames, cameraName], playback: null });
      return { type: 'ok' };
    }
  }
}
