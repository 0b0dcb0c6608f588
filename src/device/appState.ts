import { AppState } from 'react-native';

import type { AppStateService } from '@/services/appState';

export const appState: AppStateService = {
  addForegroundListener(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
