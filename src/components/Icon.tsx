import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors, type ColorName } from '@/theme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/NAME`: the package's index would bundle every icon. */
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', filled }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={filled ? colors[color] : 'none'} />
    </View>
  );
}
