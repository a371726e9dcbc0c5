import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from '@/components/ui/TapShield';
import { useShowsTwoPanes, WIDEST_DESK } from '@/components/ui/TwoPanes';
import { palettes, size } from '@/constants/theme';
import { makeStyles, useScheme } from '@/lib/hooks/useTheme';
import { i18n } from '@/lib/utils/i18n';
import { ConfirmHost } from './ConfirmHost';
import { PlatformRoot } from './PlatformRoot';
import { ToastHost } from './ToastHost';
import { useAppReady } from './useAppReady';

function useNavigationTheme() {
  const scheme = useScheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { primary, page, card, text, borderLight } = palettes[scheme];
    return {
      ...base,
      colors: { ...base.colors, primary, background: page, card, text, border: borderLight },
    };
  }, [scheme]);
}

function Column({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={[styles.column, useShowsTwoPanes() && styles.desk]}>{children}</View>;
}

/** Everything that a screen may take for granted: language, fonts, theme, toasts and dialogs. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const theme = useNavigationTheme();
  const ready = useAppReady();
  return (
    <I18nextProvider i18n={i18n}>
      <PlatformRoot>
        <SafeAreaProvider style={styles.window}>
          <ThemeProvider value={theme}>
            <StatusBar style="auto" />
            <Column>{ready && children}</Column>
            <ConfirmHost />
            <ToastHost />
            <TapShield />
          </ThemeProvider>
        </SafeAreaProvider>
      </PlatformRoot>
    </I18nextProvider>
  );
}

const useStyles = makeStyles((palette) => ({
  window: { backgroundColor: palette.borderLight },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    backgroundColor: palette.page,
  },
  desk: { maxWidth: WIDEST_DESK },
}));
