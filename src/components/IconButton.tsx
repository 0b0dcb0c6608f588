import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { sizes, type ColorName } from '@/theme';

import { Glass } from './Glass';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  color?: ColorName;
  filled?: boolean;
  /** For a button over the picture. In a navigation bar, iOS draws the background. */
  glass?: boolean;
}

export function IconButton({ icon, color, filled, glass, style, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      {glass && <Glass style={StyleSheet.absoluteFill} />}
      <Icon icon={icon} size={22} color={color} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
