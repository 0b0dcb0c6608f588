import type { AppStateService } from '@/services/appState';
import type { Unsubscribe } from '@/services/subscription';

import { ListenerSet } from './listenerSet';

export class FakeAppState implements AppStateService {
  private readonly listeners = new ListenerSet<boolean>();

  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setForeground(isForeground: boolean): void {
    this.listeners.emit(isForeground);
  }
}
