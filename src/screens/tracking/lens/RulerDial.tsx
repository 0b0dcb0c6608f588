import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

import { AdjustableView } from '@/components/AdjustableView';
import { useServices } from '@/shell/appContext';
import { colors } from '@/theme';

import {
  applyDetents,
  clampPosition,
  getDragPosition,
  getNextStopIndex,
  getPosition,
  getValue,
  hasReachedStop,
  type DialStops,
} from './dialScale';
import { POINTS_PER_STOP, Ruler } from './Ruler';

interface RulerDialProps {
  label: string;
  stops: DialStops;
  value: number;
  valueText: string;
  /** False while `value` has no effect on the picture. */
  isActive?: boolean;
  onChange: (value: number) => void;
}

/** A ruler that is dragged under a fixed needle. A tap goes to the nearest stop. */
export function RulerDial({ label, stops, value, valueText, isActive = true, onChange }: RulerDialProps) {
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const dragPosition = useRef(0);
  const position = getPosition(stops, value);

  function selectStop(stopIndex: number): void {
    haptics.playFeedback('selection');
    onChange(getValue(stops, stopIndex));
  }

  function startDrag(): void {
    dragPosition.current = getDragPosition(position);
  }

  function dragRuler(distancePoints: number): void {
    const previousPosition = applyDetents(dragPosition.current);
    dragPosition.current = clampPosition(stops, dragPosition.current - distancePoints / POINTS_PER_STOP);
    const newPosition = applyDetents(dragPosition.current);
    if (hasReachedStop(previousPosition, newPosition)) haptics.playFeedback('selection');
    onChange(getValue(stops, newPosition));
  }

  function adjustValue(isIncrement: boolean): void {
    selectStop(getNextStopIndex(position, isIncrement));
  }

  const panGesture = usePanGesture({
    testID: 'dial-pan',
    runOnJS: true,
    activeOffsetX: [-4, 4],
    onActivate: startDrag,
    onUpdate: ({ changeX }) => dragRuler(changeX),
  });
  const tapGesture = useTapGesture({
    testID: 'dial-tap',
    runOnJS: true,
    onActivate: ({ x }) => selectStop(Math.round(position + (x - width / 2) / POINTS_PER_STOP)),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(panGesture, tapGesture)}>
      <AdjustableView
        label={label}
        valueText={valueText}
        onAdjust={adjustValue}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.dial}
      >
        <Ruler stops={stops} position={position} width={width} highlightsStop={isActive} />
        <View style={[styles.needle, { backgroundColor: isActive ? colors.accent : colors.text }]} />
      </AdjustableView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  needle: { width: 3, height: 22, marginBottom: 7, borderRadius: 1.5, pointerEvents: 'none' },
});
