import { useCallback, useSyncExternalStore } from 'react';

import type { FakeDialogs } from '../../test/fakes/fakeDialogs';

export function SystemAlert({ dialogs }: { dialogs: FakeDialogs }) {
  const subscribe = useCallback((listener: () => void) => dialogs.addChangeListener(listener), [dialogs]);
  const dialog = useSyncExternalStore(subscribe, () => dialogs.openDialog);
  if (!dialog) return null;

  return (
    <div className="alert">
      <div role="alertdialog" aria-label={dialog.title}>
        <h2>{dialog.title}</h2>
        <p>{dialog.message}</p>
        {dialog.options.map(({ label, destructive }) => (
          <button key={label} data-destructive={destructive} onClick={() => dialogs.chooseOption(label)}>
            {label}
          </button>
        ))}
        <button onClick={() => dialogs.chooseOption(null)}>Cancel</button>
      </div>
    </div>
  );
}
