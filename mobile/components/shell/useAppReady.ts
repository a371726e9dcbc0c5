import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from '@/constants/theme';

const FONT_FILES = {
  [fonts.regular]: Montserrat_400Regular,
  [fonts.medium]: Montserrat_500Medium,
  [fonts.semibold]: Montserrat_600SemiBold,
  [fonts.bold]: Montserrat_700Bold,
};

/** True once the first screen can be drawn in its typeface. */
export function useAppReady(): boolean {
  const [fontsLoaded, fontsFailed] = useFonts(FONT_FILES);
  // A browser redraws text when its font arrives; a phone does not.
  return Platform.OS === 'web' || fontsLoaded || fontsFailed !== null;
}
