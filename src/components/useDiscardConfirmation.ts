import { router, usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';

import { useServices } from '@/shell/appContext';

/**
 * Asks before a form with unsaved changes is closed in any way.
 * Returns a function that applies the form's result once, also after a double tap, and closes it without asking.
 */
export function useDiscardConfirmation(hasChanges: boolean): (applyResult: () => void) => void {
  const { dialogs } = useServices();
  const [isClosing, setClosing] = useState(false);
  const isAppliedRef = useRef(false);

  const disablePrevention = usePreventRemove(hasChanges && !isClosing, async ({ repeat }) => {
    const choice = await dialogs.showChoiceDialog({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      options: [{ value: 'discard', label: 'Discard', destructive: true }],
    });
    if (!choice) return;
    setClosing(true);
    repeat();
  });

  return function closeForm(applyResult) {
    if (isAppliedRef.current) return;
    isAppliedRef.current = true;
    applyResult();
    setClosing(true);
    disablePrevention();
    router.back();
  };
}
