import { StyleSheet, View, type ViewProps } from 'react-native';

/** Arranges controls, and lets a touch between them reach the picture. */
export function Group({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  group: { pointerEvents: 'box-none' },
});
