import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/Glass';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useStores } from '@/shell/appContext';
import { sizes, spacing } from '@/theme';

import {
  getCameraPickerDisabledReason,
  getSceneControlDisabledReason,
  getTakeInProgressReason,
} from '../disabledReasons';
import { formatFocalLength } from '../formatters';
import { describeFocus, describeIris, UNKNOWN_VALUE } from '../lens/LensDials';
import { useOverlays, type DialName } from '../overlayState';
import { OverlayText } from '../OverlayText';

interface ReadoutTextProps {
  label: string;
  value: string;
  isSelected?: boolean;
}

type ReadoutProps = ReadoutTextProps & Pick<TouchableProps, 'disabledReason' | 'onPress' | 'style'>;

function ReadoutText({ label, value, isSelected }: ReadoutTextProps) {
  return (
    <>
      <OverlayText variant="overline" color="textSecondaryOnGlass" style={styles.label}>
        {label}
      </OverlayText>
      <OverlayText variant="label" color={isSelected ? 'accent' : 'text'} tabular>
        {value}
      </OverlayText>
    </>
  );
}

function Readout({ label, value, isSelected, style, ...touchableProps }: ReadoutProps) {
  return (
    <Touchable
      accessibilityLabel={`${label}, ${value}`}
      aria-expanded={isSelected}
      haptic="selection"
      {...touchableProps}
      style={[styles.readout, style]}
    >
      <ReadoutText label={label} value={value} isSelected={isSelected} />
    </Touchable>
  );
}

const DialReadout = observer(function DialReadout({ dial, ...readoutProps }: ReadoutProps & { dial: DialName }) {
  const overlays = useOverlays();
  return (
    <Readout
      {...readoutProps}
      isSelected={overlays.dial === dial}
      onPress={() => overlays.toggleDial(dial)}
      style={styles.dialReadout}
    />
  );
});

export function ReadoutBar({ children }: PropsWithChildren) {
  return <Glass style={styles.bar}>{children}</Glass>;
}

export const LensReadouts = observer(function LensReadouts() {
  const stores = useStores();
  const { lens, settings } = stores;
  const disabledReason = getSceneControlDisabledReason(stores);
  return (
    <>
      <DialReadout dial="lens" label="Lens" value={formatFocalLength(settings.values.focalLengthMm)} />
      <DialReadout dial="focus" label="Focus" value={describeFocus(lens)} disabledReason={disabledReason} />
      <DialReadout dial="iris" label="Iris" value={describeIris(lens)} disabledReason={disabledReason} />
    </>
  );
});

export const CameraReadout = observer(function CameraReadout() {
  const stores = useStores();
  return (
    <Readout
      label="Camera"
      value={stores.connection.cameraName ?? UNKNOWN_VALUE}
      disabledReason={getCameraPickerDisabledReason(stores)}
      onPress={useOverlays().openCameraPicker}
      style={styles.cameraReadout}
    />
  );
});

export const TakeReadouts = observer(function TakeReadouts() {
  const stores = useStores();
  const { openSettings } = useOverlays();
  const { takeNumber } = stores.recording;
  return (
    <>
      <Readout
        label="FPS"
        value={String(stores.settings.values.recordFps)}
        disabledReason={getTakeInProgressReason(stores)}
        onPress={() => openSettings('recording')}
      />
      <View accessible accessibilityLabel={`Take number ${takeNumber}`} style={styles.readout}>
        <ReadoutText label="Take" value={String(takeNumber)} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  bar: { flexShrink: 1, flexDirection: 'row', justifyContent: 'space-around', paddingHorizontal: spacing.sm },
  readout: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The width is fixed, so that the readouts do not shift while a value changes.
  dialReadout: { width: 68, flexShrink: 1 },
  cameraReadout: { flexShrink: 1, paddingHorizontal: spacing.sm },
  label: { fontSize: 10, lineHeight: 12 },
});
