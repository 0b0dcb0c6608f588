import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type PropsWithChildren } from 'react';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';

import { AppContext } from '@/shell/appContext';
import type { ProfileFields } from '@/storage/profile';
import { loadStores, type Stores } from '@/stores/loadStores';

import { FakeAddon } from '../fakes/addon/fakeAddon';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeFiles } from '../fakes/fakeFiles';

export const STUDIO_PROFILE: ProfileFields = { name: 'Studio PC', host: '192.168.1.20', port: 9000, transport: 'auto' };
const PORTRAIT_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, right: 0, bottom: 34, left: 0 },
};
/** Covers a handshake or a command, and the scene update that follows it. */
const ROUND_TRIP_MS = 200;

export interface AppOptions {
  /** With null, the router asks the system for the link that launched the app. */
  route?: string | null;
  /** Contents by file name, for the default `services`. */
  files?: Record<string, string>;
  services?: FakeServices;
  addonOptions?: ConstructorParameters<typeof FakeAddon>[1];
  profiles?: ProfileFields[];
  metrics?: Metrics;
  /** Called after each React commit. */
  onRender?: () => void;
}

let activeStores: Stores | undefined;

afterEach(async () => {
  await act(() => activeStores?.dispose());
  jest.clearAllTimers();
});

export function advanceTime(durationMs = ROUND_TRIP_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action` outside the interface, on a fake or a store, and lets its effects reach the screen. */
export async function runAction(action: () => unknown) {
  await act(() => void action());
  await advanceTime();
}

export async function pressButton(name: string | RegExp, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Renders the real routes on fake timers, with a started add-on at the address of `STUDIO_PROFILE`. */
export async function renderApp({
  route = '/',
  files,
  services = createFakeServices({ files: new FakeFiles(files) }),
  addonOptions,
  profiles = [],
  metrics = PORTRAIT_METRICS,
  onRender = () => {},
}: AppOptions = {}) {
  jest.useFakeTimers();
  const stores = await loadStores(services);
  activeStores = stores;
  profiles.forEach(stores.profiles.createProfile);
  // renderRouter installs a new clock, which drops pending timers.
  await stores.flushStorage();

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <SafeAreaProvider initialMetrics={metrics}>
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      </SafeAreaProvider>
    );
  }
  const contextValue = { services, stores, Wrapper };
  const { getPathname } = await renderRouter('src/app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppContext value={contextValue}>{children}</AppContext>,
  });
  const addon = new FakeAddon(services.sockets, addonOptions);
  await runAction(() => addon.start());
  return { addon, services, stores, getPathname };
}

/** Connects to `STUDIO_PROFILE`, then opens `route` on top of Connections. */
export async function renderConnectedApp({
  route = '/tracking',
  profiles = [STUDIO_PROFILE],
  ...options
}: AppOptions = {}) {
  const app = await renderApp({ profiles, ...options });
  await runAction(() => app.stores.connection.connectProfile(app.stores.profiles.all[0].id));
  await runAction(() => router.push(route));
  return app;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
