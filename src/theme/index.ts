import type { TextStyle } from 'react-native';

export const colors = {
  canvas: '#0A0A0A',
  panel: '#1A1A1A',
  control: '#2C2C2C',
  controlSelected: '#525252',
  border: 'rgba(255, 255, 255, 0.12)',
  /** Over a white picture this gives #545454, on which `text`, `textSecondaryOnGlass` and `accent` exceed 4.5:1. */
  glassTint: 'rgba(18, 18, 18, 0.72)',
  text: '#F5F5F5',
  textSecondary: '#A3A3A3',
  textSecondaryOnGlass: '#D4D4D4',
  textOnAccent: '#0A0A0A',
  accent: '#FFD23F',
  danger: '#FF453A',
  /** `danger` is below 4.5:1 on `control`. */
  dangerText: '#FF6961',
  /** A red background on which `text` exceeds 4.5:1. */
  dangerFill: '#D70015',
  success: '#30D158',
  warning: '#FF9F0A',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 7, tile: 12, field: 14, panel: 22, capsule: 999 } as const;

export const sizes = { touchTarget: 44, largeButton: 52, maxContentWidth: 620 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

/** The sizes of iOS's text styles at the default Dynamic Type setting. */
export const typography = {
  timecode: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  subheadline: { fontSize: 15, lineHeight: 21 },
  footnote: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
