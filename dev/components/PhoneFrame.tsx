import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Simulator } from '../simulator';
import { SystemAlert } from './SystemAlert';

const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', ' '];

function Keyboard() {
  return (
    <div className="keyboard" aria-hidden>
      {KEYBOARD_ROWS.map((row) => (
        <div key={row}>
          {[...row].map((character) => (
            <span key={character}>{character}</span>
          ))}
        </div>
      ))}
    </div>
  );
}

export const PhoneFrame = observer(function PhoneFrame({
  simulator,
  children,
}: PropsWithChildren<{ simulator: Simulator }>) {
  const { frame, insets, model, orientation, keyboardVisible } = simulator.screen;
  return (
    <div
      className={`phone ${orientation}`}
      data-dynamic-island={model.hasDynamicIsland}
      style={{ width: frame.width, height: frame.height }}
    >
      <div className="app">
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
      {keyboardVisible && <Keyboard />}
      <SystemAlert dialogs={simulator.services.dialogs} />
    </div>
  );
});
