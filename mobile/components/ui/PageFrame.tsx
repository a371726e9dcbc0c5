import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { makeStyles } from '@/lib/hooks/useTheme';
import { formatRecent } from '@/lib/utils/dates';
import { IconButton } from './IconButton';
import { PageHeader, type PageHeaderProps } from './PageHeader';

export interface PageFrameProps extends PageHeaderProps {
  /** Gives the page its loading, error and "last updated" states, and pull to refresh. */
  query?: PageQuery;
  /** Fixed under the content: the page's main action. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** What `Page` and `ListPage` share: the header and footer around a body that scrolls. */
export function PageFrame({
  query,
  footer,
  children,
  subtitle,
  actions,
  ...header
}: PageFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const updated = query?.dataUpdatedAt
    ? t('lastUpdated', { time: formatRecent(query.dataUpdatedAt) })
    : undefined;

  return (
    <View
      style={[
        styles.page,
        footer ? styles.underFooter : null,
        { paddingBottom: aboveTabBar ? 0 : bottom },
      ]}
    >
      <PageHeader
        {...header}
        subtitle={subtitle ?? updated}
        actions={
          <>
            {actions}
            {/* A browser has no pull to refresh. */}
            {query && Platform.OS === 'web' && (
              <IconButton
                icon="refresh"
                label={t('refresh')}
                onPress={() => void query.refetch()}
              />
            )}
          </>
        }
      />
      <View style={styles.page}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

export const pageContent = StyleSheet.create({
  padded: { flexGrow: 1, gap: space.md, padding: space.lg },
});

/** A keyboard can scroll a page of plain text only if the page takes focus. */
export const scrollerTabIndex = Platform.OS === 'web' ? 0 : undefined;

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  underFooter: { backgroundColor: palette.card },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.borderLight,
  },
}));
