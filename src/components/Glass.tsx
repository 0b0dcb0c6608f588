import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable } from 'expo-glass-effect';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStores } from '@/shell/appContext';
import { colors, radii } from '@/theme';

interface GlassProps extends ViewProps {
  /** The default makes a 44 pt control a capsule. */
  radius?: number;
}

function Material({ style }: Pick<ViewProps, 'style'>) {
  return isGlassEffectAPIAvailable() ? (
    <GlassView colorScheme="dark" glassEffectStyle="clear" style={style} />
  ) : (
    <BlurView tint="dark" intensity={30} style={[style, styles.clipped]} />
  );
}

/** The background of every control over the picture. */
export const Glass = observer(function Glass({ radius = radii.panel, children, ...viewProps }: GlassProps) {
  const { reduceTransparency } = useStores().phone;
  const layerStyle = [styles.layer, { borderRadius: radius }];
  return (
    <View {...viewProps}>
      {!reduceTransparency && <Material style={layerStyle} />}
      <View style={[layerStyle, styles.tint, reduceTransparency && styles.solid]} />
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
  tint: { backgroundColor: colors.glassTint, borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  solid: { backgroundColor: colors.panel },
});
