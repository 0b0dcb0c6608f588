import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { observer } from 'mobx-react-lite';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useStores } from '@/shell/appContext';

import { getTakeInProgressReason } from '../disabledReasons';
import { useOverlays } from '../overlayState';
import { HoldButton } from './HoldButton';
import { ToolLabel, ToolTile, type ToolLabelProps } from './ToolTile';

/** With `isActive`, it is a switch. */
function ToolButton({ icon, label, isActive, ...touchableProps }: ToolLabelProps & Partial<TouchableProps>) {
  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'switch'}
      accessibilityLabel={label}
      aria-checked={isActive}
      haptic="selection"
      {...touchableProps}
    >
      <ToolLabel icon={icon} label={label} isActive={isActive} />
    </Touchable>
  );
}

export const ToolButtons = observer(function ToolButtons({ tileStyle }: { tileStyle?: StyleProp<ViewStyle> }) {
  const stores = useStores();
  const { poses, settings } = stores;
  const { rotationOnly } = settings.values;
  const { showsJoysticks, toggleJoysticks } = useOverlays();
  return (
    <>
      <ToolTile style={tileStyle}>
        <ToolButton
          icon={LocateFixed}
          label="Recenter"
          disabledReason={getTakeInProgressReason(stores)}
          haptic="impact"
          onPress={poses.recenterCamera}
        />
      </ToolTile>
      <ToolTile style={tileStyle}>
        <ToolButton
          icon={Rotate3d}
          label="Rotation"
          accessibilityLabel="Rotation Only"
          isActive={rotationOnly}
          onPress={() => settings.setOptions({ rotationOnly: !rotationOnly })}
        />
      </ToolTile>
      <ToolTile style={tileStyle}>
        <HoldButton />
      </ToolTile>
      <ToolTile style={tileStyle}>
        <ToolButton
          icon={Gamepad2}
          label="Move"
          accessibilityHint="Shows the joysticks"
          isActive={showsJoysticks}
          onPress={toggleJoysticks}
        />
      </ToolTile>
    </>
  );
});
