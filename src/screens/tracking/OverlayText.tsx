import { Text, type TextProps } from '@/components/Text';

/** Text over the picture. Its Dynamic Type scale is capped, so that the controls never cover the shot. */
export function OverlayText(textProps: TextProps) {
  return <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1} {...textProps} />;
}
