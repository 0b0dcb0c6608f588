import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { observer } from 'mobx-react-lite';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { ScanResults, type ScanResultsProps } from '@/screens/detect/ScanResults';
import { useScan } from '@/screens/detect/useScan';
import { colors, sizes, spacing } from '@/theme';

/** Detect inside the form, so that what has been typed stays in view. */
export const InlineScan = observer(function InlineScan({ onSelect }: ScanResultsProps) {
  const { isScanning, summary, restartScan } = useScan();
  return (
    <>
      <View style={styles.status}>
        <Text variant="subheadline" color="textSecondary" style={styles.summary}>
          {summary}
        </Text>
        {isScanning ? (
          <ActivityIndicator color={colors.textSecondary} />
        ) : (
          <Button label="Scan Again" icon={RotateCw} onPress={restartScan} />
        )}
      </View>
      <ScanResults onSelect={onSelect} />
    </>
  );
});

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  summary: { flexGrow: 1, flexBasis: 170, paddingLeft: spacing.xs },
});
