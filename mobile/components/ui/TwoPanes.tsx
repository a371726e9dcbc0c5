import { router, Stack, useSegments, type Href } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '@/lib/hooks/useTheme';

const DESK_FROM_WIDTH = 1000;
const DESK_SECTIONS = ['queue', 'people'];
export const WIDEST_DESK = 1440;

/** Whether the window has room for a list and its open item side by side. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= DESK_FROM_WIDTH;
}

/** Whether two panes are in view, so that the app needs more than its usual column. */
export function useShowsTwoPanes(): boolean {
  const inDeskSection = useSegments().some((segment) => DESK_SECTIONS.includes(segment));
  return useIsDesk() && inDeskSection;
}

/** Opens a list's item: over the list on a phone, and in place of the open one at a desk. */
export function useOpenItem(): (href: Href) => void {
  const isDesk = useIsDesk();
  return useCallback((href) => (isDesk ? router.replace(href) : router.push(href)), [isDesk]);
}

/**
 * The layout of a section that an officer works through. At a desk its list stays beside the
 * section's stack, so the index route should then draw a hint and not the list again.
 */
export function TwoPanes({ list }: { list: ReactElement }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      {useIsDesk() && <View style={styles.list}>{list}</View>}
      <View style={styles.item}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flex: 1, minWidth: 600, borderRightWidth: 1, borderRightColor: palette.border },
  item: { flex: 1 },
}));
