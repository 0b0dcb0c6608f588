import { View, type ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableViewProps extends ViewProps {
  label: string;
  valueText: string;
  onAdjust: (isIncrement: boolean) => void;
}

/** A view that VoiceOver presents as one value, which a vertical swipe changes. */
export function AdjustableView({ label, valueText, onAdjust, ...viewProps }: AdjustableViewProps) {
  return (
    <View
      {...viewProps}
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment')}
    />
  );
}
