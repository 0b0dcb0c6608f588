import { router, useNavigation } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useServices, useStores } from '@/shell/appContext';
import type { Take } from '@/storage/take';
import { spacing } from '@/theme';

import { ActionButton, ActionGrid } from './ActionGrid';
import { requestTakeDeletion } from './requestTakeDeletion';
import { SmoothingPanel } from './SmoothingPanel';
import { describeAvailability } from './takeText';

export const TakeActions = observer(function TakeActions({ take }: { take: Take }) {
  const { dialogs } = useServices();
  const stores = useStores();
  const { connection, playback, profiles, review, takeSync } = stores;
  const { isLive, fileName } = connection;
  const navigation = useNavigation();
  const [isSmoothingShown, setSmoothingShown] = useState(false);

  useEffect(() => {
    if (isLive) void review.refreshTake(take.id);
  }, [fileName, isLive, review, take.id]);

  const availability = review.getAvailability(take);
  const unavailableReason = describeAvailability(availability, take, profiles.getProfile(take.profileId)?.name);
  const busyReason =
    review.operations.get(take.id)?.status === 'running' ? 'Blender is still working on this take.' : null;
  const editDisabledReason = unavailableReason ?? busyReason;
  const playDisabledReason =
    editDisabledReason ?? (connection.supportsExtension ? null : 'This needs a newer version of the add-on.');
  const isInUse = connection.activeTakeId === take.id;

  async function playTake(): Promise<void> {
    // This returns to Tracking when it is in the stack, and opens it otherwise.
    if ((await playback.playTake(take.id)) && navigation.isFocused()) router.dismissTo('/tracking');
  }

  if (isSmoothingShown) {
    return (
      <View style={styles.actions}>
        <SmoothingPanel take={take} disabledReason={editDisabledReason} onClose={() => setSmoothingShown(false)} />
      </View>
    );
  }
  return (
    <View style={styles.actions}>
      {isLive && unavailableReason && (
        <Text variant="footnote" color="warning">
          {unavailableReason}
        </Text>
      )}
      {availability === 'unsaved' && take.status === 'failed' && take.stopPending && (
        <Button label="Save to Blender" variant="primary" onPress={() => takeSync.saveTake(take.id)} />
      )}
      <ActionGrid>
        <ActionButton
          label="Play"
          icon={Play}
          variant="primary"
          disabledReason={playDisabledReason}
          onPress={playTake}
        />
        <ActionButton
          label="Use This Take"
          disabledReason={isInUse ? 'The camera already uses this take.' : playDisabledReason}
          onPress={() => review.setActiveTake(take)}
        />
        <ActionButton
          label="Smooth Keyframes"
          disabledReason={editDisabledReason}
          onPress={() => setSmoothingShown(true)}
        />
        <ActionButton
          label={take.baked ? 'Bake Again' : 'Bake to World'}
          disabledReason={editDisabledReason}
          onPress={() => review.bakeTake(take)}
        />
        <ActionButton
          label="Rename"
          icon={Pencil}
          onPress={() => router.navigate({ pathname: '/rename', params: { takeId: take.id } })}
        />
        <ActionButton
          label="Delete"
          icon={Trash}
          variant="destructive"
          disabledReason={busyReason}
          onPress={() => requestTakeDeletion(take, stores, dialogs)}
        />
      </ActionGrid>
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingVertical: spacing.sm },
});
