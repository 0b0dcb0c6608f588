import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Take } from '@/storage/take';

import { renderApp, runAction, type AppOptions } from './renderApp';
import { createStoredFiles, createStoredProfile, createStoredTake, createTakeSummary } from './storedRecords';

interface TakesOptions extends AppOptions {
  takes?: Take[];
  takesInBlender?: Take[];
  isConnected?: boolean;
}

const PROFILES = [createStoredProfile(), createStoredProfile({ id: 'laptop', name: 'Laptop', host: '192.168.1.34' })];

/** Opens Takes on top of `route`. The first take is expanded. */
export async function renderTakes({
  takes = [createStoredTake(1)],
  takesInBlender = takes,
  isConnected = true,
  ...options
}: TakesOptions = {}) {
  const app = await renderApp({ files: createStoredFiles(PROFILES, takes), ...options });
  takesInBlender.forEach((take) => app.addon.addTake(createTakeSummary(take)));
  if (isConnected) await runAction(() => app.stores.connection.connectProfile('studio'));
  await runAction(() => router.push('/takes'));
  return app;
}

export function getTakeRow(takeNumber = 1) {
  return screen.getByRole('button', { name: new RegExp(`^Take ${takeNumber},`) });
}
