import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

const CUBE_PATH = 'M0 -24 21 -12V12L0 24 -21 12V-12ZM-21 -12 0 0 21 -12M0 0V24';
const MIN_TALL_FRAME_HEIGHT = 800;

/** A phone that shows the same cube as the computer that it points at. */
export function PairingIllustration() {
  const scale = useSafeAreaFrame().height >= MIN_TALL_FRAME_HEIGHT ? 1 : 0.6;
  return (
    <View aria-hidden>
      <Svg width={320 * scale} height={112 * scale} viewBox="0 12 320 112">
        <G fill="none" stroke={colors.text} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M110 52 168 24M114 86 168 98" stroke={colors.textSecondary} strokeDasharray="0.1 7" />
          <Rect x={178} y={16} width={134} height={86} rx={10} />
          <Path d="M245 102V120M225 120H265" />
          <Path d={CUBE_PATH} transform="translate(245 59)" stroke={colors.accent} />
          <G transform="translate(56 76) rotate(-9)">
            <Rect x={-45} y={-22} width={90} height={44} rx={10} />
            <Path d={CUBE_PATH} transform="translate(-6 0) scale(0.5)" stroke={colors.accent} strokeWidth={3.4} />
            <Circle cx={32} r={4.5} fill={colors.danger} stroke="none" />
          </G>
        </G>
      </Svg>
    </View>
  );
}
