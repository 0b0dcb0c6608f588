import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { observer } from 'mobx-react-lite';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { useStores } from '@/shell/appContext';

import { getTakeInProgressReason } from '../disabledReasons';
import { useOverlays } from '../overlayState';
import { HoldButton } from './HoldButton';
import { ToolTile } from './ToolTile';

export const ToolButtons = observer(function ToolButtons({ buttonStyle }: { buttonStyle?: StyleProp<ViewStyle> }) {
  const stores = useStores();
  const { poses, settings } = stores;
  const { rotationOnly } = settings.values;
  const { showsJoysticks, toggleJoysticks } = useOverlays();
  return (
    <>
      <Touchable
        accessibilityLabel="Recenter"
        disabledReason={getTakeInProgressReason(stores)}
        haptic="impact"
        onPress={poses.recenterCamera}
        style={buttonStyle}
      >
        <ToolTile icon={LocateFixed} label="Recenter" />
      </Touchable>
      <Touchable
        role="switch"
        accessibilityLabel="Rotation Only"
        aria-checked={rotationOnly}
        haptic="selection"
        onPress={() => settings.setOptions({ rotationOnly: !rotationOnly })}
        style={buttonStyle}
      >
        <ToolTile icon={Rotate3d} label="Rotation" isActive={rotationOnly} />
      </Touchable>
      <HoldButton style={buttonStyle} />
      <Touchable
        role="switch"
        accessibilityLabel="Move"
        accessibilityHint="Shows the joysticks"
        aria-checked={showsJoysticks}
        haptic="selection"
        onPress={toggleJoysticks}
        style={buttonStyle}
      >
        <ToolTile icon={Gamepad2} label="Move" isActive={showsJoysticks} />
      </Touchable>
    </>
  );
});
