import { observer } from 'mobx-react-lite';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useStores } from '@/shell/appContext';
import type { TakeOperation } from '@/stores/reviewStore';
import { colors, radii, spacing } from '@/theme';

const OPERATION_NAMES: Record<TakeOperation['type'], string> = {
  smoothTake: 'Smoothing',
  bakeTake: 'Baking',
  setActiveTake: 'Switching',
  deleteTake: 'Deleting',
};

/** The progress of Blender's work on a take, or a way to repeat it after a timeout. */
export const OperationStatus = observer(function OperationStatus({ takeId }: { takeId: string }) {
  const operation = useStores().review.operations.get(takeId);
  if (!operation) return null;
  const name = OPERATION_NAMES[operation.type];

  if (operation.status === 'timeout') {
    return (
      <View style={styles.row}>
        <Text variant="subheadline" color="warning" style={styles.message}>
          Blender didn’t answer.
        </Text>
        <Button label={`Retry ${name}`} onPress={operation.onRetry} />
      </View>
    );
  }

  const percentage =
    operation.completedFraction === null ? undefined : (`${Math.round(operation.completedFraction * 100)}%` as const);
  return (
    <View accessible role="progressbar" accessibilityLabel={name} aria-valuetext={percentage} style={styles.row}>
      <Text variant="label">{name}…</Text>
      {percentage ? (
        <>
          <View style={styles.track}>
            <View style={[styles.fill, { width: percentage }]} />
          </View>
          <Text variant="label" color="accent" tabular>
            {percentage}
          </Text>
        </>
      ) : (
        <ActivityIndicator color={colors.accent} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  // At a large text size, what would leave less than flexBasis moves to the next line.
  message: { flexGrow: 1, flexBasis: 130 },
  track: {
    flexGrow: 1,
    flexBasis: 80,
    overflow: 'hidden',
    borderRadius: radii.capsule,
    backgroundColor: colors.controlSelected,
  },
  fill: { height: spacing.xs, backgroundColor: colors.accent },
});
