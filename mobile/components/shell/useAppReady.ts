import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { fonts } from '@/constants/theme';
import { loadPreferences } from '@/lib/stores/preferences';

const FONT_FILES = {
  [fonts.regular]: Montserrat_400Regular,
  [fonts.medium]: Montserrat_500Medium,
  [fonts.semibold]: Montserrat_600SemiBold,
  [fonts.bold]: Montserrat_700Bold,
};

/** True once the first screen can be drawn in the right language and typeface. */
export function useAppReady(): boolean {
  const [fontsLoaded, fontsFailed] = useFonts(FONT_FILES);
  const [preferencesLoaded, setPreferencesLoaded] = useState(false);

  useEffect(() => {
    void loadPreferences().then(() => setPreferencesLoaded(true));
  }, []);

  // A browser redraws text when its font arrives; a phone does not.
  return preferencesLoaded && (Platform.OS === 'web' || fontsLoaded || fontsFailed !== null);
}
