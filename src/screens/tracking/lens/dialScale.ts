import { clamp, round } from 'remeda';

// A dial's stops are evenly spaced, and values between two stops are logarithmic. Position i is the stop at index i.

/** Positive and ascending. */
export type DialStops = readonly [number, number, ...number[]];

/** The drag on each side of a stop, in stops, over which the dial stays on it. */
const DETENT_RADIUS = 0.1;
/** Blender reports values in single precision, and its 2.79999995 must count as the stop 2.8. */
const POSITION_DECIMAL_COUNT = 5;

function getSegment(stops: DialStops, index: number) {
  const startIndex = clamp(index, { min: 0, max: stops.length - 2 });
  const [startValue = stops[0], endValue = stops[1]] = stops.slice(startIndex);
  return { startIndex, startValue, endValue };
}

export function clampPosition(stops: DialStops, position: number): number {
  return clamp(position, { min: 0, max: stops.length - 1 });
}

export function getPosition(stops: DialStops, value: number): number {
  const { startIndex, startValue, endValue } = getSegment(
    stops,
    stops.findLastIndex((stop) => stop <= value),
  );
  const fraction = Math.log(value / startValue) / Math.log(endValue / startValue);
  return round(clampPosition(stops, startIndex + fraction), POSITION_DECIMAL_COUNT);
}

export function getValue(stops: DialStops, position: number): number {
  const { startIndex, startValue, endValue } = getSegment(stops, Math.floor(position));
  const fraction = clampPosition(stops, position) - startIndex;
  // This form is exact at both ends.
  return startValue ** (1 - fraction) * endValue ** fraction;
}

/** Holds the position at each stop. It is continuous, because snapping would record a jump in a zoom. */
export function applyDetents(dragPosition: number): number {
  const stopIndex = Math.floor(dragPosition);
  const fraction = (dragPosition - stopIndex - DETENT_RADIUS) / (1 - 2 * DETENT_RADIUS);
  return stopIndex + clamp(fraction, { min: 0, max: 1 });
}

/** The inverse of `applyDetents`. */
export function getDragPosition(position: number): number {
  const stopIndex = Math.floor(position);
  return position === stopIndex
    ? position
    : stopIndex + DETENT_RADIUS + (position - stopIndex) * (1 - 2 * DETENT_RADIUS);
}

/** Returns the index of the nearest stop beyond `position`, which can be outside the dial. */
export function getNextStopIndex(position: number, isAscending: boolean): number {
  return isAscending ? Math.floor(position) + 1 : Math.ceil(position) - 1;
}

export function hasReachedStop(startPosition: number, endPosition: number): boolean {
  const nextStopIndex = getNextStopIndex(startPosition, endPosition > startPosition);
  return Math.abs(endPosition - startPosition) >= Math.abs(nextStopIndex - startPosition);
}
