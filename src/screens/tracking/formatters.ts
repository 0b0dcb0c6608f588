import { round } from 'remeda';

/** Absorbs the rounding error of a time that is a whole number of frames. */
const FRAME_EPSILON = 1e-6;

/** Returns HH:MM:SS:FF. */
export function formatTimecode(elapsedSeconds: number, fps: number): string {
  const frameCount = Math.floor(Math.max(elapsedSeconds, 0) * fps + FRAME_EPSILON);
  const seconds = Math.floor(frameCount / fps);
  const fields = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60, frameCount % fps];
  return fields.map((field) => String(field).padStart(2, '0')).join(':');
}

export function formatFocalLength(focalLengthMm: number): string {
  return `${Math.round(focalLengthMm)} mm`;
}

export function formatFStop(fStop: number): string {
  return `f/${round(fStop, fStop < 10 ? 1 : 0)}`;
}

export function formatDistance(distanceMeters: number): string {
  if (distanceMeters >= 1000) return `${round(distanceMeters / 1000, 1)} km`;
  if (distanceMeters >= 100) return `${Math.round(distanceMeters)} m`;
  return `${distanceMeters.toFixed(distanceMeters < 1 ? 2 : 1)} m`;
}
