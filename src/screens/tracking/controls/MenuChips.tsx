import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useStores } from '@/shell/appContext';
import { sizes } from '@/theme';

import { Capsule } from '../Capsule';
import { getCameraPickerDisabledReason } from '../disabledReasons';
import { useOverlays } from '../overlayState';
import { OverlayText } from '../OverlayText';
import { PHONE_CAMERA_CAUSES } from '../status/statusMessages';

function GlassChip({ children, ...touchableProps }: PropsWithChildren<Omit<TouchableProps, 'children'>>) {
  return (
    <Touchable haptic="selection" {...touchableProps} style={styles.target}>
      <Capsule>{children}</Capsule>
    </Touchable>
  );
}

export const PresetChip = observer(function PresetChip() {
  const { presetLabel } = useStores().settings;
  const { openSettings } = useOverlays();
  return (
    <GlassChip accessibilityLabel={`Preset, ${presetLabel}`} onPress={() => openSettings('motion')}>
      <OverlayText variant="footnote" style={styles.label}>
        {presetLabel}
      </OverlayText>
      <Icon icon={ChevronUp} size={14} />
    </GlassChip>
  );
});

export const CameraChip = observer(function CameraChip() {
  const stores = useStores();
  const { openCameraPicker } = useOverlays();
  const { cameraName } = stores.connection;
  return (
    <GlassChip
      accessibilityLabel={`Camera, ${cameraName ?? 'none'}`}
      disabledReason={getCameraPickerDisabledReason(stores)}
      onPress={openCameraPicker}
    >
      <Icon icon={Video} size={16} />
      <OverlayText variant="footnote" style={styles.label}>
        {cameraName ?? 'Camera'}
      </OverlayText>
    </GlassChip>
  );
});

/** Switches the viewfinder between Blender's picture and the phone's camera. */
export const ViewSwitch = observer(function ViewSwitch() {
  const { preview } = useStores();
  const reason = preview.phoneCameraReason;
  const canSwitch = reason === null || reason === 'operatorChoice' || reason === 'waitingForFrame';
  return (
    <GlassChip
      accessibilityLabel={canSwitch && !preview.prefersPhoneCamera ? 'Show phone camera' : 'Show Blender preview'}
      disabledReason={canSwitch ? null : PHONE_CAMERA_CAUSES[reason]}
      onPress={() => preview.setPrefersPhoneCamera(!preview.prefersPhoneCamera)}
    >
      <Icon icon={SwitchCamera} color={reason === 'operatorChoice' ? 'accent' : 'text'} />
    </GlassChip>
  );
});

const styles = StyleSheet.create({
  target: { flexShrink: 1, minWidth: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  label: { flexShrink: 1, fontWeight: '600' },
});
