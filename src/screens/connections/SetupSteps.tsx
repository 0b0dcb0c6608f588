import { router } from 'expo-router';
import Puzzle from 'lucide-react-native/icons/puzzle';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wifi from 'lucide-react-native/icons/wifi';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PairingIllustration } from '@/components/PairingIllustration';
import { Touchable } from '@/components/Touchable';

export function SetupSteps() {
  return (
    <>
      <EmptyState
        title="Add your computer"
        message={'Your phone becomes the camera in Blender.\nIt needs the free add-on on your computer.'}
      >
        <PairingIllustration />
      </EmptyState>
      <Card>
        <Touchable
          accessibilityLabel="Install the add-on"
          accessibilityHint="Opens the setup steps"
          onPress={() => router.navigate('/help')}
        >
          <ListRow icon={Puzzle} title="Install the add-on" detail="Then press Start Server in its panel" chevron />
        </Touchable>
        <ListRow icon={Wifi} title="Join the same Wi-Fi" detail="Phone and computer together" />
        <ListRow icon={QrCode} title="Scan its code" detail="With the Camera app, or tap Detect" />
      </Card>
    </>
  );
}
