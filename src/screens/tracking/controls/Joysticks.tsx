import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';

import { useOverlays } from '../overlayState';
import { Joystick, type JoystickProps } from './Joystick';

const LEFT_JOYSTICK: JoystickProps = {
  label: 'Dolly and truck',
  horizontalAxis: 'truck',
  verticalAxis: 'dolly',
  directions: {
    up: { label: 'Dolly in', icon: ChevronUp },
    down: { label: 'Dolly out', icon: ChevronDown },
    left: { label: 'Truck left', icon: ChevronLeft },
    right: { label: 'Truck right', icon: ChevronRight },
  },
};

const RIGHT_JOYSTICK: JoystickProps = {
  label: 'Pedestal and pan',
  horizontalAxis: 'pan',
  verticalAxis: 'pedestal',
  directions: {
    up: { label: 'Pedestal up', icon: ArrowUpFromLine },
    down: { label: 'Pedestal down', icon: ArrowDownToLine },
    left: { label: 'Pan left', icon: RotateCcw },
    right: { label: 'Pan right', icon: RotateCw },
  },
};

/** Puts a joystick on each side of `children` while Move is on. */
export const Joysticks = observer(function Joysticks({ children }: PropsWithChildren) {
  const { showsJoysticks } = useOverlays();
  return (
    <>
      {showsJoysticks && <Joystick {...LEFT_JOYSTICK} />}
      {children}
      {showsJoysticks && <Joystick {...RIGHT_JOYSTICK} />}
    </>
  );
});
