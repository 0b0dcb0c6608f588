import type { NativeStackNavigationOptions } from 'expo-router';
import { createContext, use, type ComponentType, type PropsWithChildren } from 'react';

import type { Services } from '@/services';
import type { Stores } from '@/stores/loadStores';

export interface AppContextValue {
  services: Services;
  stores: Stores;
  /** Surrounds everything that the app draws, inside the router's safe area provider. */
  Wrapper: ComponentType<PropsWithChildren>;
  /** Replaces the system's navigation bar. */
  renderHeader?: NativeStackNavigationOptions['header'];
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider; render the app through registerApp');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
