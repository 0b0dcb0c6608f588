import './simulator.css';

import { observer } from 'mobx-react-lite';
import type { PointerEvent, PropsWithChildren } from 'react';

import type { Simulator } from '../simulator';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';

const DEGREES_PER_PIXEL = 0.15;

export const SimulatorPage = observer(function SimulatorPage({
  simulator,
  children,
}: PropsWithChildren<{ simulator: Simulator }>) {
  function startDrag({ target, currentTarget, pointerId }: PointerEvent): void {
    if (target === currentTarget) currentTarget.setPointerCapture(pointerId);
  }

  function continueDrag({ currentTarget, pointerId, movementX, movementY }: PointerEvent): void {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    simulator.motion.rotatePhone(-movementX * DEGREES_PER_PIXEL, -movementY * DEGREES_PER_PIXEL);
  }

  const isFramed = !simulator.screen.fillsWindow;
  return (
    <div className={isFramed ? 'simulator framed' : 'simulator'}>
      <div className="backdrop" onPointerDown={startDrag} onPointerMove={continueDrag}>
        <PhoneFrame simulator={simulator}>{children}</PhoneFrame>
      </div>
      {isFramed && <ControlPanel simulator={simulator} />}
    </div>
  );
});
