import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { takeOverInstance } from '@/lib/device/instance.web';
import { makeStyles } from '@/lib/hooks/useTheme';
import { loadPreferences } from '@/lib/stores/preferences';
import { i18n } from '@/lib/utils/i18n';
import { useAppReady } from './useAppReady';

function OpenElsewhere({ onUseHere }: { onUseHere: () => void }): ReactElement {
  const styles = useStyles();
  useAppReady();
  return (
    <View role="main" style={styles.screen}>
      <Text role="heading" aria-level={1} variant="title" centered>
        {i18n.t('appName')}
      </Text>
      <EmptyState
        icon="tab"
        title={i18n.t('shell:elsewhere.title')}
        message={i18n.t('shell:elsewhere.message')}
      >
        <Button label={i18n.t('shell:elsewhere.useHere')} onPress={onUseHere} />
      </EmptyState>
    </View>
  );
}

/** Stands in for the app while another tab runs it. Resolves once this one may. */
export async function askToUseHere(): Promise<void> {
  await loadPreferences();
  document.documentElement.lang = i18n.language;
  document.title = i18n.t('appName');
  const root = createRoot(document.getElementById('root')!);
  await new Promise<void>((chosen) => root.render(<OpenElsewhere onUseHere={chosen} />));
  await takeOverInstance();
  root.unmount();
}

const useStyles = makeStyles((palette) => ({
  screen: { flex: 1, paddingTop: space.xl, backgroundColor: palette.page },
}));
