import { Image } from 'expo-image';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStores } from '@/shell/appContext';
import type { Take } from '@/storage/take';
import type { Stores } from '@/stores/loadStores';
import { colors, radii, spacing } from '@/theme';

import { OperationStatus } from './OperationStatus';
import { TakeActions } from './TakeActions';
import { describeFrames, describeTiming, FAILURE_LABELS } from './takeText';

function listBadges(take: Take, { connection, takeSync }: Stores): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (connection.activeTakeId === take.id) badges.push({ label: 'In use', color: 'accent' });
  if (take.smoothed) badges.push({ label: 'Smoothed' });
  if (take.baked) badges.push({ label: 'Baked' });
  if (take.status === 'recording' || takeSync.savingTakeIds.has(take.id)) badges.push({ label: 'Saving…' });
  else if (take.failureReason) badges.push({ label: FAILURE_LABELS[take.failureReason], color: 'warning' });
  return badges;
}

interface TakeCardProps {
  take: Take;
  isExpanded: boolean;
  /** Receives null to collapse the card. */
  onExpand: (takeId: string | null) => void;
}

export const TakeCard = observer(function TakeCard({ take, isExpanded, onExpand }: TakeCardProps) {
  const stores = useStores();
  const thumbnailUri = stores.takes.getThumbnailUri(take);
  const details = [describeTiming(take), describeFrames(take)];
  const badges = listBadges(take, stores);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={[take.name, ...details, ...badges.map(({ label }) => label)].join(', ')}
        aria-expanded={isExpanded}
        onPress={() => onExpand(isExpanded ? null : take.id)}
        style={styles.summary}
      >
        <View style={styles.thumbnail}>
          <Icon icon={Clapperboard} color="textSecondary" />
          {thumbnailUri && <Image source={{ uri: thumbnailUri }} style={StyleSheet.absoluteFill} />}
        </View>
        <View style={styles.text}>
          <Text variant="headline" numberOfLines={isExpanded ? undefined : 2} style={styles.name}>
            {take.name}
          </Text>
          <Text variant="footnote" color="textSecondary" tabular>
            {details.join('\n')}
          </Text>
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Star}
        accessibilityLabel={`Star ${take.name}`}
        aria-selected={take.starred}
        color={take.starred ? 'accent' : 'textSecondary'}
        filled={take.starred}
        haptic="selection"
        onPress={() => stores.review.toggleStar(take)}
        style={styles.star}
      />
      {isExpanded && <TakeActions take={take} />}
      <OperationStatus takeId={take.id} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingHorizontal: spacing.lg },
  summary: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  thumbnail: {
    width: 96,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.control,
  },
  text: { flex: 1, gap: spacing.xxs },
  name: { marginRight: spacing.xxl },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  star: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
