import { useEffect } from 'react';
import { ReduceMotion, useDerivedValue, useSharedValue, withSpring, type DerivedValue } from 'react-native-reanimated';

import type { PoseMessage } from '@/link/addonLink';
import { getHorizonAngles } from '@/motion/horizon';
import { wrapAngle } from '@/motion/rotations';
import { useStores } from '@/shell/appContext';

const DEGREES_PER_RADIAN = 180 / Math.PI;
/** Critically damped, with a lag of 50 ms. A spring keeps its velocity when each pose replaces its target. */
const EASING_SPRING = { mass: 1, stiffness: 1600, damping: 80, reduceMotion: ReduceMotion.Never };

function useEasedValue(target: DerivedValue<number>): DerivedValue<number> {
  // Reanimated reads the system setting only at launch. The worklet must capture this boolean, not the store.
  const { reduceMotion } = useStores().phone;
  return useDerivedValue(() => (reduceMotion ? target.get() : withSpring(target.get(), EASING_SPRING)));
}

/** Follows the camera's roll and pitch in shared values, so that a pose causes no render. */
export function useHorizonAngles(): Record<'rollDegrees' | 'pitchDegrees', DerivedValue<number>> {
  const { poses } = useStores();
  const rollDegrees = useSharedValue(0);
  const pitchDegrees = useSharedValue(0);

  useEffect(() => {
    // Continuous across ±180°, where an eased line would otherwise make a full turn.
    let unwrappedRollRadians = 0;
    function updateAngles({ rotation }: PoseMessage): void {
      const { rollRadians, pitchRadians } = getHorizonAngles(rotation);
      unwrappedRollRadians += wrapAngle(rollRadians - unwrappedRollRadians);
      rollDegrees.set(unwrappedRollRadians * DEGREES_PER_RADIAN);
      pitchDegrees.set(pitchRadians * DEGREES_PER_RADIAN);
    }
    return poses.addPoseListener(updateAngles);
  }, [pitchDegrees, poses, rollDegrees]);

  return { rollDegrees: useEasedValue(rollDegrees), pitchDegrees: useEasedValue(pitchDegrees) };
}
