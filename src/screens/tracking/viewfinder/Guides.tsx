import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useStores } from '@/shell/appContext';
import { colors } from '@/theme';

import type { Size } from '../layout/trackingLayout';
import {
  createCenterMarkPath,
  createRectPath,
  createSafeAreasPath,
  createThirdsPath,
  getUnmaskedRect,
} from './guidePaths';

interface GuideLineProps {
  path: string;
  lineWidth: number;
  testID: string;
}

/** A light line on a dark one, so that it shows on any picture. */
function GuideLine({ path, lineWidth, testID }: GuideLineProps) {
  return (
    <>
      <Path d={path} fill="none" stroke={colors.canvas} strokeWidth={2.5 * lineWidth} strokeOpacity={0.25} />
      <Path d={path} fill="none" stroke={colors.text} strokeWidth={lineWidth} strokeOpacity={0.9} testID={testID} />
    </>
  );
}

/** The aspect mask, and the composition guides of the area that it leaves clear. */
export const Guides = observer(function Guides({ width, height, lineWidth }: Size & { lineWidth: number }) {
  const { aspectMask, showThirds, showSafeAreas, showCenterMark } = useStores().settings.values;
  const frame = { x: 0, y: 0, width, height };
  const area = getUnmaskedRect(frame, aspectMask);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {aspectMask !== 'none' && (
        <Path
          testID="aspect-mask"
          d={createRectPath(frame) + createRectPath(area)}
          fill={colors.canvas}
          fillOpacity={0.75}
          fillRule="evenodd"
        />
      )}
      {showThirds && <GuideLine testID="thirds" path={createThirdsPath(area)} lineWidth={lineWidth} />}
      {showSafeAreas && <GuideLine testID="safe-areas" path={createSafeAreasPath(area)} lineWidth={lineWidth} />}
      {showCenterMark && <GuideLine testID="center-mark" path={createCenterMarkPath(area)} lineWidth={lineWidth} />}
    </Svg>
  );
});
