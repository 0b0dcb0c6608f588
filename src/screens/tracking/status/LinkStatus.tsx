import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from '@/components/announceMessage';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useStores } from '@/shell/appContext';
import { colors, radii, sizes, spacing } from '@/theme';

import { Capsule } from '../Capsule';
import { getTakeInProgressReason } from '../disabledReasons';
import { OverlayText } from '../OverlayText';
import { describeState, describeStatistics, getDiagnostic } from './statusMessages';

/** The status bar. With a diagnostic, and outside a take, it links to Help. */
export const LinkStatus = observer(function LinkStatus() {
  const stores = useStores();
  const state = describeState(stores.connection);
  const statistics = describeStatistics(stores.connection);
  const diagnostic = getDiagnostic(stores);
  const linksToHelp = diagnostic !== null && getTakeInProgressReason(stores) === null;
  const dotColor = colors[diagnostic && state.color === 'success' ? 'warning' : state.color];
  const summary = diagnostic ? `${state.label}, ${diagnostic}` : state.label;
  const accessibilityLabel = statistics ? `${summary}, ${statistics}` : summary;
  useEffect(() => announceMessage(summary), [summary]);

  const content = (
    <Capsule>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <View style={[styles.lines, !statistics && styles.wrappingLine]}>
        <View style={styles.singleLine}>
          <OverlayText variant="footnote" style={styles.state}>
            {state.label}
          </OverlayText>
          {statistics && (
            <OverlayText variant="footnote" color="textSecondaryOnGlass" tabular>
              {statistics}
            </OverlayText>
          )}
        </View>
        {diagnostic && (
          <OverlayText variant={statistics ? 'caption' : 'footnote'} numberOfLines={2} style={styles.diagnostic}>
            {diagnostic}
          </OverlayText>
        )}
      </View>
      {linksToHelp && <Icon icon={CircleQuestionMark} size={16} />}
    </Capsule>
  );
  return linksToHelp ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint="Opens troubleshooting"
      onPress={() => router.navigate('/help?topic=troubleshooting')}
      style={styles.target}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible accessibilityLabel={accessibilityLabel} style={styles.target}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.capsule },
  lines: { flexShrink: 1 },
  singleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  state: { fontWeight: '600' },
  diagnostic: { flexShrink: 1, fontWeight: '400' },
});
