import { router, useLocalSearchParams } from 'expo-router';
import Monitor from 'lucide-react-native/icons/monitor';
import Radar from 'lucide-react-native/icons/radar';
import Unlink from 'lucide-react-native/icons/unlink';
import { observer } from 'mobx-react-lite';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PairingIllustration } from '@/components/PairingIllustration';
import { Screen } from '@/components/Screen';
import { SheetHeader } from '@/components/SheetHeader';
import { Text } from '@/components/Text';
import { useStores } from '@/shell/appContext';
import { useStackReset } from '@/shell/useStackReset';
import { parsePairingParameters, type PairingRequest } from '@/stores/pairing';
import { getDefaultProfileName } from '@/stores/profileStore';

function InvalidLink() {
  const resetStack = useStackReset();
  return (
    <Screen
      footer={<Button label="Detect" icon={Radar} variant="primary" large onPress={() => resetStack('detect')} />}
    >
      <EmptyState
        icon={Unlink}
        title="This code can’t be used"
        message="It is incomplete, or it isn’t for a computer on a local network. Scan the code in Blender’s Phone Camera panel again, or tap Detect."
      />
    </Screen>
  );
}

const PairingPrompt = observer(function PairingPrompt({ request }: { request: PairingRequest }) {
  const { profiles } = useStores();
  const resetStack = useStackReset();
  const savedProfile = profiles.findComputerProfile(request);

  function pairComputer(): void {
    resetStack('preflight', { profileId: profiles.saveComputer(request), pairingCode: request.pairingCode });
  }

  const footer = (
    <>
      <Button label="Pair" variant="primary" large haptic="impact" onPress={pairComputer} />
      <Button label="Not Now" large onPress={() => router.back()} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        title="Pair with this computer?"
        message="Blender’s camera will follow this phone. Continue only if you just scanned its code."
      >
        <PairingIllustration />
      </EmptyState>
      <Card elevated>
        <ListRow
          icon={Monitor}
          title={savedProfile?.name ?? getDefaultProfileName(request)}
          detail={`${request.host}:${request.port}`}
        >
          {savedProfile && savedProfile.host !== request.host && (
            <Text variant="footnote" color="accent">
              Replaces its saved address, {savedProfile.host}
            </Text>
          )}
        </ListRow>
      </Card>
    </Screen>
  );
});

export function PairScreen() {
  const request = parsePairingParameters(useLocalSearchParams());
  return (
    <>
      <SheetHeader title="Pair" />
      {request ? <PairingPrompt request={request} /> : <InvalidLink />}
    </>
  );
}
