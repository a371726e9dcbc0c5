import { LANGUAGES, type Language } from '@companion/core/people/language';
import { z } from 'zod';
import { create } from 'zustand';
import { deviceLanguage } from '@/lib/device/deviceLanguage';
import { noteFailure } from '@/lib/device/failures';
import { i18n } from '@/lib/utils/i18n';
import { declareStored } from './storage/declare';
import { deviceStorage } from './storage/deviceStorage';

const preferences = z.object({
  language: z.enum(LANGUAGES),
  /** When on, showing a code leaves the screen's brightness alone. */
  nightBrightness: z.boolean(),
  notifications: z.boolean(),
});
export type Preferences = z.infer<typeof preferences>;

const storedPreferences = declareStored({
  name: 'preferences',
  owner: 'device',
  // A setting that was added since takes its default.
  schema: preferences.partial(),
  version: 1,
});

/** Settings of this device. They hold nothing personal, so they outlast a sign-out. */
export const usePreferences = create<Preferences>(() => ({
  language: deviceLanguage() === 'en' ? 'en' : 'uk',
  nightBrightness: false,
  notifications: true,
}));

function speak({ language }: Preferences): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
speak(usePreferences.getState());
usePreferences.subscribe(speak);

/** Whether a setting was chosen since the start. What is stored is then no newer than this. */
let chosen = false;

/** Never rejects: unreadable settings must not keep the document from opening. */
export async function loadPreferences(): Promise<void> {
  const stored = await deviceStorage.read(storedPreferences).catch(noteFailure);
  if (stored && !chosen) usePreferences.setState(stored);
}

/** Applies at once, and rejects if the change could not be stored. */
export async function setPreferences(change: Partial<Preferences>): Promise<void> {
  chosen = true;
  usePreferences.setState(change);
  await deviceStorage.write(storedPreferences, usePreferences.getState());
}

export function useLanguage(): Language {
  return usePreferences(({ language }) => language);
}
