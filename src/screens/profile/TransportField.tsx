import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { TransportPreference } from '@/link/addonLink';
import { spacing } from '@/theme';

const OPTIONS = [
  {
    value: 'auto',
    label: 'Auto',
    description: 'Recommended. Live preview and the lowest latency. Falls back to UDP for an older add-on.',
  },
  { value: 'ws', label: 'WebSocket', description: 'Live preview, for networks that block UDP.' },
  { value: 'udp', label: 'UDP', description: 'Motion only. You see the phone’s camera instead of Blender’s.' },
] as const;

interface TransportFieldProps {
  value: TransportPreference;
  onChange: (value: TransportPreference) => void;
}

export function TransportField({ value, onChange }: TransportFieldProps) {
  return (
    <View style={styles.field}>
      <SectionTitle title="Transport" />
      <SegmentedControl accessibilityLabel="Transport" options={OPTIONS} value={value} onChange={onChange} />
      <Text variant="footnote" color="textSecondary" style={styles.description}>
        {OPTIONS.find((option) => option.value === value)?.description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.md },
  description: { paddingHorizontal: spacing.xs },
});
