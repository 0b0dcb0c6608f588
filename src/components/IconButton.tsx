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
  const button = (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon icon={icon} size={22} color={color} filled={filled} />
    </Touchable>
  );
  // Outside the button, whose opacity changes: iOS draws no material under a translucent view.
  return glass ? <Glass>{button}</Glass> : button;
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
