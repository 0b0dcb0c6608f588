import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Glass } from '@/components/Glass';
import { useStores } from '@/shell/appContext';
import { SETTING_RANGES } from '@/storage/settings';
import { F_STOP_RANGE, MANUAL_FOCUS_RANGE_METERS, type LensStore } from '@/stores/lensStore';
import { spacing } from '@/theme';

import { getSceneControlDisabledReason } from '../disabledReasons';
import { formatDistance, formatFocalLength, formatFStop } from '../formatters';
import { useOverlays } from '../overlayState';
import type { DialStops } from './dialScale';
import { RulerDial } from './RulerDial';

const { min: MIN_FOCAL_LENGTH_MM, max: MAX_FOCAL_LENGTH_MM } = SETTING_RANGES.focalLengthMm;
const { min: MIN_FOCUS_METERS, max: MAX_FOCUS_METERS } = MANUAL_FOCUS_RANGE_METERS;
const FOCAL_LENGTH_STOPS_MM: DialStops = [MIN_FOCAL_LENGTH_MM, 18, 24, 35, 50, 85, 135, MAX_FOCAL_LENGTH_MM];
const FOCUS_STOPS_METERS: DialStops = [MIN_FOCUS_METERS, 0.3, 0.5, 1, 2, 3, 5, 10, 20, 50, 100, MAX_FOCUS_METERS];
const F_STOPS: DialStops = [F_STOP_RANGE.min, 1, 1.4, 2, 2.8, 4, 5.6, 8, 11, 16, F_STOP_RANGE.max];

export const UNKNOWN_VALUE = '–';

export function describeFocus({ focusDistanceMeters }: LensStore): string {
  return focusDistanceMeters === null ? UNKNOWN_VALUE : formatDistance(focusDistanceMeters);
}

export function describeIris({ fStop, depthOfFieldEnabled }: LensStore): string {
  if (fStop === null) return UNKNOWN_VALUE;
  return depthOfFieldEnabled ? formatFStop(fStop) : 'Off';
}

export const FocalLengthDial = observer(function FocalLengthDial() {
  const { settings } = useStores();
  const { focalLengthMm } = settings.values;
  return (
    <RulerDial
      label="Focal Length"
      stops={FOCAL_LENGTH_STOPS_MM}
      value={focalLengthMm}
      valueText={formatFocalLength(focalLengthMm)}
      onChange={(value) => settings.setNumber('focalLengthMm', value)}
    />
  );
});

const FocusDial = observer(function FocusDial() {
  const { lens } = useStores();
  return (
    <RulerDial
      label="Focus Distance"
      stops={FOCUS_STOPS_METERS}
      value={lens.focusDistanceMeters ?? MIN_FOCUS_METERS}
      valueText={describeFocus(lens)}
      isActive={lens.depthOfFieldEnabled}
      onChange={lens.setFocusDistance}
    />
  );
});

const IrisDial = observer(function IrisDial() {
  const { lens } = useStores();
  return (
    <>
      <Chip
        label="Off"
        accessibilityLabel="Depth of field off"
        selected={!lens.depthOfFieldEnabled}
        onPress={() => lens.setDepthOfFieldEnabled(!lens.depthOfFieldEnabled)}
      />
      <RulerDial
        label="F-Stop"
        stops={F_STOPS}
        value={lens.fStop ?? F_STOP_RANGE.min}
        valueText={describeIris(lens)}
        isActive={lens.depthOfFieldEnabled}
        onChange={lens.setFStop}
      />
    </>
  );
});

const DIALS = { lens: FocalLengthDial, focus: FocusDial, iris: IrisDial };

/** The dial of the readout that the operator tapped, else `fallback`. */
export const OpenDial = observer(function OpenDial({ fallback }: { fallback?: ReactNode }) {
  const stores = useStores();
  const { dial } = useOverlays();
  if (!dial || (dial !== 'lens' && getSceneControlDisabledReason(stores))) return fallback;
  const Dial = DIALS[dial];
  return (
    <Glass style={styles.container}>
      <Dial />
    </Glass>
  );
});

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
