import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { router } from 'expo-router';
import Monitor from 'lucide-react-native/icons/monitor';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ReduceMotion } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { confirmProfileDeletion } from '@/screens/profile/confirmProfileDeletion';
import { useServices, useStores } from '@/shell/appContext';
import type { ConnectionProfile } from '@/storage/profile';
import { colors, radii, spacing } from '@/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function describeLastConnection({ lastConnectedAt }: ConnectionProfile): string {
  return lastConnectedAt ? `Connected ${formatDistanceToNow(lastConnectedAt)} ago` : 'Never connected';
}

export const ProfileRow = observer(function ProfileRow({ profile }: { profile: ConnectionProfile }) {
  const { dialogs } = useServices();
  const { connection, phone, profiles } = useStores();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setSwiped] = useState(false);
  const isLive = connection.isLive && connection.profile?.id === profile.id;
  const address = `${profile.host}:${profile.port}`;
  const status = isLive ? 'Connected now' : describeLastConnection(profile);
  const params = { profileId: profile.id };

  function openPreflight(): void {
    // The release that ends a swipe can also count as a press.
    if (!isSwiped) router.navigate({ pathname: '/preflight', params });
  }

  async function deleteProfile(): Promise<void> {
    if (await confirmProfileDeletion(dialogs, profile)) profiles.deleteProfile(profile.id);
    else swipeableRef.current?.close();
  }

  // VoiceOver uses the row's Delete action instead.
  const deleteButton = (
    <Touchable accessibilityLabel="Delete" aria-hidden onPress={deleteProfile} style={styles.deleteButton}>
      <Icon icon={Trash} />
      <Text variant="caption">Delete</Text>
    </Touchable>
  );
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      animationOptions={{ reduceMotion: phone.reduceMotion ? ReduceMotion.Always : ReduceMotion.Never }}
      renderRightActions={() => deleteButton}
    >
      <Card style={styles.card}>
        <Touchable
          accessibilityLabel={`${profile.name}, ${address}, ${status}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => void deleteProfile()}
          onPress={openPreflight}
          style={styles.summary}
        >
          <ListRow icon={Monitor} iconColor={isLive ? 'accent' : 'text'} title={profile.name} detail={address}>
            <Text variant="footnote" color={isLive ? 'success' : 'textSecondary'}>
              {status}
            </Text>
          </ListRow>
        </Touchable>
        <IconButton
          icon={Pencil}
          color="textSecondary"
          accessibilityLabel={`Edit ${profile.name}`}
          onPress={() => router.navigate({ pathname: '/profile', params })}
        />
      </Card>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  summary: { flex: 1 },
  deleteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.panel,
    backgroundColor: colors.dangerFill,
  },
});
