import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, use, useEffect } from 'react';

import type { Services } from '@/services';
import { loadStores } from '@/stores/loadStores';

import { AppContext, type AppContextValue } from './appContext';

/** Starts the app on `services`. The splash screen stays until the stored data is loaded. */
export function registerApp(
  services: Services,
  Wrapper: AppContextValue['Wrapper'] = Fragment,
  renderHeader?: AppContextValue['renderHeader'],
): void {
  void SplashScreen.preventAutoHideAsync();
  const contextPromise = loadStores(services).then((stores) => ({ services, stores, Wrapper, renderHeader }));

  registerRootComponent(function App() {
    const contextValue = use(contextPromise);
    useEffect(() => SplashScreen.hide(), []);
    return (
      <AppContext value={contextValue}>
        <ExpoRoot context={require.context('../app')} />
      </AppContext>
    );
  });
}
