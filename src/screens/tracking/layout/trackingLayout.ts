import { useSafeAreaFrame, useSafeAreaInsets, type EdgeInsets, type Rect } from 'react-native-safe-area-context';
import { clamp } from 'remeda';

import type { InterfaceOrientation } from '@/services/display';
import { useStores } from '@/shell/appContext';
import { spacing } from '@/theme';

export type Size = Pick<Rect, 'width' | 'height'>;

const WIDESCREEN_ASPECT_RATIO = 16 / 9;
const MIN_RAIL_WIDTH = 84;
const PORTRAIT_HEADER_HEIGHT = 96;
const PORTRAIT_FOOTER_HEIGHT = 264;
const PORTRAIT_TIMECODE_HEIGHT = 56;
const PANEL_CONTENT_HEIGHTS = { landscape: 224, portrait: 416 };
const MIN_WIDTH_FOR_INSET_PANEL = 400;
const INSET_PANEL_WIDTH_FRACTION = 0.9;

/** All values are in points. */
interface TrackingLayout {
  isLandscape: boolean;
  screen: Rect;
  insets: EdgeInsets;
  /** In landscape, the column with Record is at the charging port, which is opposite the Dynamic Island. */
  rail: { side: 'left' | 'right'; width: number };
  /** The area that Blender's frame can fill. */
  frameBounds: Rect;
  /** The middle of the area that no control covers. */
  frameCenterY: number;
  panel: Size;
  /** The area that Blender's frame can fill while a panel is open. */
  boundsAbovePanel: Rect;
}

/** Returns the largest rectangle of `aspectRatio` in `bounds`, with its middle as near to `centerY` as fits. */
export function fitRect(aspectRatio: number, bounds: Rect, centerY = bounds.y + bounds.height / 2): Rect {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const height = width / aspectRatio;
  const y = clamp(centerY - height / 2, { min: bounds.y, max: bounds.y + bounds.height - height });
  return { x: bounds.x + (bounds.width - width) / 2, y, width, height };
}

export function computeLayout(
  { width, height }: Size,
  insets: EdgeInsets,
  orientation: InterfaceOrientation,
): TrackingLayout {
  const isLandscape = width > height;
  const isRailLeft = orientation === 'landscape-left';
  const islandInset = isRailLeft ? insets.right : insets.left;
  const landscapeFrameWidth = Math.min(width - islandInset, height * WIDESCREEN_ASPECT_RATIO);
  const landscapeFrameX = isRailLeft ? width - islandInset - landscapeFrameWidth : islandInset;
  const frameBounds = isLandscape
    ? { x: landscapeFrameX, y: 0, width: landscapeFrameWidth, height }
    : { x: 0, y: insets.top, width, height: height - insets.top - insets.bottom };
  const frameOffsetY = isLandscape ? 0 : (PORTRAIT_HEADER_HEIGHT - PORTRAIT_FOOTER_HEIGHT) / 2;

  const panelHeight = PANEL_CONTENT_HEIGHTS[isLandscape ? 'landscape' : 'portrait'] + insets.bottom;
  const topAbovePanel = insets.top + (isLandscape ? spacing.xs : PORTRAIT_TIMECODE_HEIGHT);
  return {
    isLandscape,
    screen: { x: 0, y: 0, width, height },
    insets,
    rail: {
      side: isRailLeft ? 'left' : 'right',
      width: Math.max(MIN_RAIL_WIDTH, width - islandInset - landscapeFrameWidth),
    },
    frameBounds,
    frameCenterY: frameBounds.y + frameBounds.height / 2 + frameOffsetY,
    panel: {
      width: width >= MIN_WIDTH_FOR_INSET_PANEL ? width * INSET_PANEL_WIDTH_FRACTION : width,
      height: panelHeight,
    },
    boundsAbovePanel: { x: 0, y: topAbovePanel, width, height: height - panelHeight - topAbovePanel - spacing.xs },
  };
}

/** The calling component must be an observer. */
export function useTrackingLayout(): TrackingLayout {
  return computeLayout(useSafeAreaFrame(), useSafeAreaInsets(), useStores().phone.orientation);
}
