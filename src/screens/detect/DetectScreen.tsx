import { router } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import Play from 'lucide-react-native/icons/play';
import Wifi from 'lucide-react-native/icons/wifi';
import { observer } from 'mobx-react-lite';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SheetHeader } from '@/components/SheetHeader';
import { Touchable } from '@/components/Touchable';
import type { DiscoveredComputer } from '@/link/discovery';
import { useServices, useStores } from '@/shell/appContext';
import { useStackReset } from '@/shell/useStackReset';

import { ScanIndicator } from './ScanIndicator';
import { ScanResults } from './ScanResults';
import { useScan } from './useScan';

function ScanHints() {
  const { system } = useServices();
  return (
    <Card elevated>
      <ListRow icon={Play} title="Press Start Server" detail="In Blender’s Phone Camera panel" />
      <ListRow icon={Wifi} title="Join the same Wi-Fi" detail="No guest network, VPN or USB cable" />
      <Touchable accessibilityLabel="Allow Local Network in Settings" onPress={() => system.openAppSettings()}>
        <ListRow icon={Network} title="Allow Local Network" detail="When iOS asks, or in Settings" chevron />
      </Touchable>
    </Card>
  );
}

export const DetectScreen = observer(function DetectScreen() {
  const { phone, profiles } = useStores();
  const { isScanning, hasResults, summary, restartScan } = useScan();
  const resetStack = useStackReset();
  const hasFoundNothing = !isScanning && !hasResults;

  function getInstruction(): string {
    if (hasResults) return 'Tap a computer to connect.';
    if (!phone.network.wifiConnected)
      return 'Wi-Fi is off. If this phone is the hotspot, enter the computer’s address instead.';
    return isScanning ? 'This takes a few seconds.' : 'Check these, then scan again.';
  }

  function connectComputer(computer: DiscoveredComputer): void {
    // This returns to Preflight when it is under the sheet, and opens it otherwise.
    router.dismissTo({ pathname: '/preflight', params: { profileId: profiles.saveComputer(computer) } });
  }

  const footer = (
    <>
      {!isScanning && (
        <Button label="Scan Again" variant={hasResults ? 'secondary' : 'primary'} large onPress={restartScan} />
      )}
      {(isScanning || !hasResults) && <Button label="Enter address" large onPress={() => resetStack('profile')} />}
    </>
  );
  return (
    <Screen footer={footer}>
      <SheetHeader title="Detect" />
      <EmptyState title={summary} message={getInstruction()}>
        <ScanIndicator />
      </EmptyState>
      <ScanResults onSelect={connectComputer} />
      {hasFoundNothing && <ScanHints />}
    </Screen>
  );
});
