import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { router, type Href } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { openSideMenu } from '@/lib/stores/sideMenu';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** The button before the title. The first screen of a tab has `menu`. */
  leading?: 'back' | 'menu' | 'none';
  /** Where "Back" leads when the page was opened by its address. */
  backTo?: Href;
  /** Replaces going back, for a page with steps of its own. */
  onBack?: () => void;
  /** Icon buttons after the title. */
  actions?: ReactNode;
}

export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function PageHeader({
  title,
  subtitle,
  leading = 'back',
  backTo,
  onBack,
  actions,
}: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const inTab = use(BottomTabBarHeightContext) !== undefined;

  const leave = () => {
    // Opened from elsewhere, a page is alone in its tab, and plain "back" would leave it stuck there.
    if (backTo && inTab && navigation?.getState().index === 0) router.replace(backTo);
    else goBack(backTo);
  };

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {leading === 'menu' && <IconButton icon="menu" label={t('menu')} onPress={openSideMenu} />}
      {leading === 'back' && (
        <IconButton icon="arrow-back" label={t('back')} onPress={onBack ?? leave} />
      )}
      <View style={[styles.words, leading === 'none' && styles.indented]}>
        <Text role="heading" aria-level={1} variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.5} style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderBottomColor: palette.primary,
    backgroundColor: palette.card,
  },
  words: { flex: 1, minHeight: size.header, justifyContent: 'center', paddingVertical: space.xs },
  indented: { paddingLeft: 10 },
  subtitle: { fontSize: 11, lineHeight: 14 },
}));
