import type { Language } from '@companion/core/people/language';
import { create } from 'zustand';
import { deviceLanguage } from '@/lib/device/deviceLanguage';
import { deviceEntry } from '@/lib/services/storage/deviceEntry';

export interface Preferences {
  language: Language;
  /** When on, showing a code leaves the screen's brightness alone. */
  nightBrightness: boolean;
  notifications: boolean;
}

/** Settings of this device. They hold nothing personal, so they outlast a sign-out. */
export const usePreferences = create<Preferences>(() => ({
  language: deviceLanguage() === 'en' ? 'en' : 'uk',
  nightBrightness: false,
  notifications: true,
}));

// Stored by hand: zustand's middleware uses `import.meta`, which Metro's web scripts cannot run.
const entry = deviceEntry<Preferences>('preferences', (theirs) => usePreferences.setState(theirs));
let loaded = false;

export async function loadPreferences(): Promise<void> {
  if (loaded) return;
  try {
    const stored = await entry.read();
    loaded = true;
    if (stored) usePreferences.setState(JSON.parse(stored));
  } catch {
    // Unreadable settings must not keep the document from opening: the defaults stay.
  }
}

/** Applies at once, and rejects if the change could not be stored. */
export async function setPreferences(change: Partial<Preferences>): Promise<void> {
  usePreferences.setState(change);
  await entry.write(usePreferences.getState());
}

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}
