import { router } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import { observer } from 'mobx-react-lite';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useStores } from '@/shell/appContext';

export const ConnectionBanner = observer(function ConnectionBanner() {
  const { connection, profiles, settings } = useStores();
  if (connection.isLive) return null;

  const { status } = connection.state;
  const profile = profiles.getProfile(settings.values.activeProfileId);
  return (
    <Banner
      icon={Unplug}
      title={status === 'connecting' ? 'Connecting…' : 'Not connected'}
      message="Playing, smoothing and baking need Blender."
    >
      {!profile && <Button label="Choose a Computer" onPress={() => router.dismissTo('/')} />}
      {profile && status === 'idle' && (
        <Button
          label={`Connect to ${profile.name}`}
          variant="primary"
          onPress={() => connection.connectProfile(profile.id)}
        />
      )}
      {profile && status !== 'idle' && <Button label="Run Preflight" onPress={() => router.push('/preflight')} />}
    </Banner>
  );
});
