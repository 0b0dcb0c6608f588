import { router, usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/shell/appContext';

/** Asks before a form with unsaved changes is closed in any way. Returns a function that closes it without asking. */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { dialogs } = useServices();
  const [isClosing, setClosing] = useState(false);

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

  return function closeForm() {
    setClosing(true);
    disablePrevention();
    router.back();
  };
}
