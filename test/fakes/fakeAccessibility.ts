import type { AccessibilityPreferences, AccessibilityService } from '@/services/accessibility';
import type { Unsubscribe } from '@/services/subscription';

import { ListenerSet } from './listenerSet';

export class FakeAccessibility implements AccessibilityService {
  private preferences: AccessibilityPreferences = { reduceMotion: false, reduceTransparency: false };
  private readonly listeners = new ListenerSet<Partial<AccessibilityPreferences>>();

  async getPreferences(): Promise<AccessibilityPreferences> {
    return this.preferences;
  }

  addPreferencesListener(listener: (changes: Partial<AccessibilityPreferences>) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setPreferences(changes: Partial<AccessibilityPreferences>): void {
    this.preferences = { ...this.preferences, ...changes };
    this.listeners.emit(changes);
  }
}
