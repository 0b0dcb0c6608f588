import type { Rect } from 'react-native-safe-area-context';

import type { Settings } from '@/storage/settings';

import { fitRect } from '../layout/trackingLayout';

const MASK_ASPECT_RATIOS = { '2.39': 2.39, '1.85': 1.85, '4:3': 4 / 3, '1:1': 1, '9:16': 9 / 16 };
/** Action safe and title safe, as fractions of each side. */
const SAFE_AREA_FRACTIONS = [0.9, 0.8];
const CENTER_MARK_RADIUS = 7;

/** Returns the part of `frame` that `aspectMask` leaves clear. */
export function getUnmaskedRect(frame: Rect, aspectMask: Settings['aspectMask']): Rect {
  return aspectMask === 'none' ? frame : fitRect(MASK_ASPECT_RATIOS[aspectMask], frame);
}

export function createRectPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function createThirdsPath({ x, y, width, height }: Rect): string {
  return [1, 2]
    .map((index) => `M${x + (width * index) / 3} ${y}v${height}M${x} ${y + (height * index) / 3}h${width}`)
    .join('');
}

export function createSafeAreasPath({ x, y, width, height }: Rect): string {
  return SAFE_AREA_FRACTIONS.map((fraction) =>
    createRectPath({
      x: x + (width * (1 - fraction)) / 2,
      y: y + (height * (1 - fraction)) / 2,
      width: width * fraction,
      height: height * fraction,
    }),
  ).join('');
}

export function createCenterMarkPath({ x, y, width, height }: Rect): string {
  const centerX = x + width / 2;
  const centerY = y + height / 2;
  const length = 2 * CENTER_MARK_RADIUS;
  return `M${centerX - CENTER_MARK_RADIUS} ${centerY}h${length}M${centerX} ${centerY - CENTER_MARK_RADIUS}v${length}`;
}
