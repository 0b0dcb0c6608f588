import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';

import { Banner } from '@/components/Banner';
import { useServices, useStores } from '@/shell/appContext';

/** Explains why an add-on that answers does not accept this phone. */
export const AccessBanner = observer(function AccessBanner() {
  const { deviceName } = useServices().system;
  switch (useStores().connection.state.issue) {
    case 'approvalRequired':
      return (
        <Banner
          icon={KeyRound}
          title="Waiting for approval"
          message={`Blender is asking whether “${deviceName}” may move its camera.`}
        />
      );
    case 'approvalDenied':
      return (
        <Banner
          icon={ShieldX}
          title="Access denied"
          message={`“${deviceName}” can’t see or change the scene until it is allowed.`}
        />
      );
    case 'busy':
      return (
        <Banner
          icon={Smartphone}
          title="Blender is busy"
          message="This phone connects by itself as soon as the camera is free."
        />
      );
    default:
      return null;
  }
});
