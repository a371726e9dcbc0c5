import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { makeStyles } from '@/lib/hooks/useTheme';
import { reportError } from '@/lib/device/crashReports';
import { i18n } from '@/lib/utils/i18n';

/** A route's `ErrorBoundary`. It uses no provider, since what failed may be the frame itself. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();

  useEffect(() => {
    reportError(error);
    void SplashScreen.hideAsync();
  }, [error]);

  // In a browser the cause may be a script, loaded on demand, that a new release replaced.
  const restart = () => (Platform.OS === 'web' ? window.location.reload() : void retry());

  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <EmptyState
        icon="error-outline"
        title={i18n.t('shell:crash.title')}
        message={i18n.t('shell:crash.message')}
      >
        <Button label={i18n.t('retry')} onPress={restart} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  screen: { flexGrow: 1, backgroundColor: palette.page },
}));
