import { router, Stack, type NativeStackNavigationOptions } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { StorageBanners } from '@/components/StorageBanners';
import { useStores } from '@/shell/appContext';

import { ProfileRow } from './ProfileRow';
import { SetupSteps } from './SetupSteps';

const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerLeft: () => (
    <IconButton icon={CircleQuestionMark} accessibilityLabel="Help" onPress={() => router.navigate('/help')} />
  ),
  headerRight: () => (
    <View style={styles.headerButtons}>
      <IconButton icon={Clapperboard} accessibilityLabel="Takes" onPress={() => router.navigate('/takes')} />
      <IconButton icon={Plus} accessibilityLabel="Add computer" onPress={() => router.navigate('/profile')} />
    </View>
  ),
};

export const ConnectionsScreen = observer(function ConnectionsScreen() {
  const { connection, profiles } = useStores();
  const isEmpty = profiles.all.length === 0;

  function openWithoutConnecting(): void {
    connection.disconnectProfile();
    router.navigate('/tracking');
  }

  const offlineButton = <Button label="Open without connecting" variant="plain" onPress={openWithoutConnecting} />;
  const footer = (
    <>
      <Button
        label="Detect"
        icon={Radar}
        variant={isEmpty ? 'primary' : 'secondary'}
        large
        onPress={() => router.navigate('/detect')}
      />
      {isEmpty ? <Button label="Enter address" large onPress={() => router.navigate('/profile')} /> : offlineButton}
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack.Screen options={HEADER_OPTIONS} />
      <StorageBanners />
      {profiles.all.map((profile) => (
        <ProfileRow key={profile.id} profile={profile} />
      ))}
      {isEmpty && <SetupSteps />}
      {isEmpty && offlineButton}
    </Screen>
  );
});

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row' },
});
