import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={2}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
