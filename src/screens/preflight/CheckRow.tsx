import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsLandscape } from '@/components/useIsLandscape';
import type { PreflightResult } from '@/stores/preflightChecks';
import { colors, spacing } from '@/theme';

import { FixButton } from './FixButton';

const ICON_SIZE = 26;

const CHECK_TITLES: Record<PreflightResult['check'], string> = {
  wifi: 'Wi-Fi',
  subnet: 'Same network',
  addon: 'Add-on',
  camera: 'Scene camera',
  fps: 'Frame rate',
};

const APPEARANCES = {
  pending: { icon: CircleDashed, color: 'textSecondary', spokenState: 'pending' },
  pass: { icon: CircleCheck, color: 'success', spokenState: 'passed' },
  warn: { icon: TriangleAlert, color: 'warning', spokenState: 'warning' },
  fail: { icon: CircleX, color: 'danger', spokenState: 'failed' },
} as const;

interface CheckRowProps {
  result: PreflightResult;
  isRunning: boolean;
}

export function CheckRow({ result: { check, state, message, fix }, isRunning }: CheckRowProps) {
  const { icon, color, spokenState } = APPEARANCES[state];
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.row, { width: isLandscape ? '50%' : '100%' }]}>
      <View aria-hidden style={styles.state}>
        {isRunning ? <ActivityIndicator color={colors.text} /> : <Icon icon={icon} size={ICON_SIZE} color={color} />}
      </View>
      <View style={styles.content}>
        <View accessible accessibilityLabel={`${CHECK_TITLES[check]}, ${spokenState}, ${message}`} style={styles.text}>
          <Text variant="headline">{CHECK_TITLES[check]}</Text>
          <Text variant="footnote" color="textSecondary" tabular={state === 'pass'}>
            {message}
          </Text>
        </View>
        {fix && <FixButton fix={fix} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  state: { width: ICON_SIZE, height: ICON_SIZE, marginTop: spacing.sm, justifyContent: 'center' },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // A button that would leave the text less than flexBasis moves under it.
  text: { flexGrow: 1, flexBasis: 180, gap: spacing.xxs },
});
