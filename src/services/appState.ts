import type { Unsubscribe } from './subscription';

export interface AppStateService {
  /** `inactive`, which system prompts cause, counts as foreground. */
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
}
