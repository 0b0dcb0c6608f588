import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/Glass';
import { Icon } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useStores } from '@/shell/appContext';
import { sizes, spacing } from '@/theme';

import { CAPSULE_HEIGHT } from '../Capsule';
import { getCameraPickerDisabledReason } from '../disabledReasons';
import { useOverlays } from '../overlayState';
import { OverlayText } from '../OverlayText';
import { PHONE_CAMERA_CAUSES } from '../status/statusMessages';

/** A capsule inside a full-height touch target. */
function GlassChip(touchableProps: TouchableProps) {
  return (
    <View style={styles.chip}>
      <Glass radius={CAPSULE_HEIGHT / 2} style={styles.glass} />
      <Touchable haptic="selection" {...touchableProps} style={styles.target} />
    </View>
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
  chip: { flexShrink: 1, justifyContent: 'center' },
  glass: { position: 'absolute', left: 0, right: 0, height: CAPSULE_HEIGHT },
  target: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
