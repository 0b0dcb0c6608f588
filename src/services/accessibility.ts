import type { Unsubscribe } from './subscription';

export interface AccessibilityPreferences {
  reduceMotion: boolean;
  reduceTransparency: boolean;
}

export interface AccessibilityService {
  getPreferences(): Promise<AccessibilityPreferences>;
  addPreferencesListener(listener: (changes: Partial<AccessibilityPreferences>) => void): Unsubscribe;
}
