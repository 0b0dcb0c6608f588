import { observer } from 'mobx-react-lite';
import { keys } from 'remeda';

import type { InterfaceOrientation } from '@/services/display';

import { FAULT_GROUPS, type FaultName, LAUNCH_FAULTS } from '../faults';
import { PHONE_MODELS } from '../phoneModels';
import type { Simulator } from '../simulator';

const ORIENTATION_LABELS = {
  portrait: 'Portrait',
  'landscape-right': 'Turn left',
  'landscape-left': 'Turn right',
} satisfies Partial<Record<InterfaceOrientation, string>>;

export const ControlPanel = observer(function ControlPanel({ simulator }: { simulator: Simulator }) {
  const { screen, services } = simulator;
  const requiresApproval = simulator.activeFaults.has('Waiting for approval');

  function setFault(name: FaultName, active: boolean): void {
    simulator.setFault(name, active);
    if (name in LAUNCH_FAULTS) location.reload();
  }

  return (
    <aside className="panel">
      <h1>Simulated iPhone and Blender</h1>
      <p>
        Any address reaches a simulated add-on, and 127.0.0.1 reaches Blender on this computer. To move the phone, drag
        beside it or use the arrow keys. WASD walks, R and F change height, Q and E roll.
      </p>
      <div className="buttons">
        {PHONE_MODELS.map((model) => (
          <button
            key={model.name}
            aria-pressed={model.name === screen.model.name}
            onClick={() => screen.selectModel(model)}
          >
            {model.width}×{model.height}
          </button>
        ))}
        {keys(ORIENTATION_LABELS).map((orientation) => (
          <button
            key={orientation}
            aria-pressed={orientation === screen.orientation}
            onClick={() => services.display.rotateDevice(orientation)}
          >
            {ORIENTATION_LABELS[orientation]}
          </button>
        ))}
        <button onClick={() => simulator.scanPairingCode()}>Scan QR code</button>
        <button onClick={() => simulator.failTrackingSession()}>Fail ARKit</button>
        <button onClick={() => simulator.eraseAppData()}>Erase app data</button>
      </div>
      {Object.entries(FAULT_GROUPS).map(([title, faults]) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {(Object.keys(faults) as FaultName[]).map((name) => (
            <label key={name}>
              <input
                type="checkbox"
                checked={simulator.activeFaults.has(name)}
                onChange={(event) => setFault(name, event.target.checked)}
              />
              {name}
            </label>
          ))}
        </fieldset>
      ))}
      <footer>
        {screen.isShortened && (
          <p>
            The window limits this phone to {screen.frame.width}×{screen.frame.height}.
          </p>
        )}
        {requiresApproval && (
          <p className="buttons">
            Blender asks:
            <button onClick={() => setFault('Waiting for approval', false)}>Allow</button>
            <button onClick={() => simulator.denyPhone()}>Deny</button>
          </p>
        )}
      </footer>
    </aside>
  );
});
