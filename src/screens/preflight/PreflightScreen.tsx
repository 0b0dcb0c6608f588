import { router, Stack, useLocalSearchParams, type NativeStackNavigationOptions } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Radar from 'lucide-react-native/icons/radar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from '@/components/announceMessage';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { StorageBanners } from '@/components/StorageBanners';
import { Text } from '@/components/Text';
import { NotFoundScreen } from '@/screens/notFound/NotFoundScreen';
import { useStores } from '@/shell/appContext';
import type { ConnectionProfile } from '@/storage/profile';
import type { PreflightResult } from '@/stores/preflightChecks';
import type { PreflightStore } from '@/stores/preflightStore';

import { AccessBanner } from './AccessBanner';
import { CheckRow } from './CheckRow';

const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerRight: () => <Button label="Detect" icon={Radar} variant="plain" onPress={() => router.navigate('/detect')} />,
};

function findFirstUnpassedResult({ results }: PreflightStore): PreflightResult | undefined {
  return results.find(({ state }) => state !== 'pass');
}

function summarizeChecks(preflight: PreflightStore): string {
  return findFirstUnpassedResult(preflight)?.message ?? 'All checks passed';
}

const PreflightFooter = observer(function PreflightFooter() {
  const { connection, preflight } = useStores();
  const hasFailedToConnect = !connection.isLive && connection.issue !== null;
  const isAboveTakes = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'takes'));
  const openNextScreen = (): void => router.dismissTo(isAboveTakes ? '/takes' : '/tracking');
  return (
    <>
      <Button
        label="Continue"
        variant="primary"
        large
        haptic="impact"
        disabledReason={preflight.canContinue ? null : 'You can continue once the first three checks pass.'}
        onPress={openNextScreen}
      />
      {hasFailedToConnect && !isAboveTakes && (
        <Button label="Open without connecting" variant="plain" onPress={openNextScreen} />
      )}
    </>
  );
});

interface ChecklistProps {
  profile: ConnectionProfile;
  pairingCode?: string;
}

const Checklist = observer(function Checklist({ profile: { id, name, host }, pairingCode }: ChecklistProps) {
  const { preflight } = useStores();
  const currentResult = findFirstUnpassedResult(preflight);

  // A passive effect would let the previous computer's results show for a frame.
  useLayoutEffect(() => {
    preflight.runChecks(id, pairingCode);
    return preflight.stopChecks;
  }, [id, pairingCode, preflight]);
  useEffect(() => reaction(() => summarizeChecks(preflight), announceMessage), [preflight]);

  return (
    <Screen footer={<PreflightFooter />}>
      <Stack.Screen options={HEADER_OPTIONS} />
      <Text variant="subheadline" color="textSecondary">
        {name} · {host}
      </Text>
      <StorageBanners />
      <AccessBanner />
      <Card style={styles.checks}>
        {preflight.results.map((result) => (
          <CheckRow
            key={result.check}
            result={result}
            isRunning={result === currentResult && result.state === 'pending'}
          />
        ))}
      </Card>
      <View style={styles.buttons}>
        <Button
          label="Run Again"
          icon={RotateCw}
          variant="plain"
          haptic="selection"
          onPress={() => preflight.runChecks(id, pairingCode)}
        />
        {currentResult?.state === 'fail' && (
          <Button
            label="Troubleshooting"
            icon={LifeBuoy}
            variant="plain"
            onPress={() => router.navigate('/help?topic=troubleshooting')}
          />
        )}
      </View>
    </Screen>
  );
});

export const PreflightScreen = observer(function PreflightScreen() {
  const { profiles, settings } = useStores();
  const { profileId, pairingCode } = useLocalSearchParams<{ profileId?: string; pairingCode?: string }>();
  const profile = profiles.getProfile(profileId ?? settings.values.activeProfileId);
  return profile ? <Checklist profile={profile} pairingCode={pairingCode} /> : <NotFoundScreen />;
});

const styles = StyleSheet.create({
  checks: { flexDirection: 'row', flexWrap: 'wrap' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
