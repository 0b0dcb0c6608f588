import type { ViewStyle } from 'react-native';

import { useStores } from '@/shell/appContext';

const TRANSITION_DURATION_MS = 250;

/** Returns the style that eases changes of `properties` on an animated view, unless Reduce Motion is on. */
export function useTransitionStyle<Property extends keyof ViewStyle>(properties: Property[]) {
  const { reduceMotion } = useStores().phone;
  return { transitionProperty: properties, transitionDuration: reduceMotion ? 0 : TRANSITION_DURATION_MS };
}
