import { useState } from 'react';

import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { useStores } from '@/shell/appContext';
import type { Take } from '@/storage/take';

import { ActionButton, ActionGrid } from './ActionGrid';

const DEFAULT_STRENGTH = 0.5;

interface SmoothingPanelProps {
  take: Take;
  disabledReason: string | null;
  onClose: () => void;
}

export function SmoothingPanel({ take, disabledReason, onClose }: SmoothingPanelProps) {
  const { review } = useStores();
  const [strength, setStrength] = useState(take.smoothingStrength || DEFAULT_STRENGTH);

  function applySmoothing(): void {
    void review.smoothTake(take, strength);
    onClose();
  }

  return (
    <>
      <Slider
        label="Smoothing strength"
        value={strength}
        valueText={`${Math.round(strength * 100)}%`}
        min={0}
        max={1}
        step={0.05}
        onValueChange={setStrength}
      />
      <Text variant="footnote" color="textSecondary">
        0% always brings back the original move.{take.baked && ' Bake again afterwards.'}
      </Text>
      <ActionGrid>
        <ActionButton label="Cancel" onPress={onClose} />
        <ActionButton label="Apply" variant="primary" disabledReason={disabledReason} onPress={applySmoothing} />
      </ActionGrid>
    </>
  );
}
