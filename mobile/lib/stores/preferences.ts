import type { Language } from '@companion/core/people/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  language: Language;
  /** When on, showing a code leaves the screen's brightness alone. */
  nightBrightness: boolean;
  notifications: boolean;
}

/** Settings of this device. They hold nothing personal, so they outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0].languageCode === 'en' ? 'en' : 'uk',
      nightBrightness: false,
      notifications: true,
    }),
    {
      name: 'device.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

/** Reads the stored settings. Unreadable ones leave the defaults in place. */
export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}

/** Applies at once, and rejects if the change could not be stored. */
export async function setPreferences(change: Partial<Preferences>): Promise<void> {
  await usePreferences.setState(change);
}

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}
