import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type CellRendererProps,
  type ScrollViewProps,
} from 'react-native';
import { space } from '@/constants/theme';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { Button } from './Button';
import { PageFrame, pageContent, scrollerTabIndex, type PageFrameProps } from './PageFrame';
import { MissingData, StaleNotice, usePullToRefresh } from './QueryStates';

/** A query's result; an infinite query's also brings paging. */
export interface ListQuery extends PageQuery {
  isFetching?: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ListPageProps<Item> extends Omit<PageFrameProps, 'children'> {
  query: ListQuery;
  /** For an infinite query, `itemsOf(query.data)`. Section titles can be items too. */
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Filters or a search box. They stay in place while the list loads. */
  above?: ReactNode;
  empty: ReactElement;
  /** Short rows, close together, for a desk. */
  dense?: boolean;
}

/** In a browser a covered screen has no size. Told so, the list would lose its place and go blank. */
function Cell<Item>({
  children,
  style,
  onFocusCapture,
  onLayout,
}: CellRendererProps<Item>): ReactElement {
  return (
    <View
      {...{ style, onFocusCapture }}
      onLayout={(event) => {
        if (event.nativeEvent.layout.width > 0) onLayout?.(event);
      }}
    >
      {children}
    </View>
  );
}

/** The end of a scroll is reported late. If the screen is covered by then, it reads as the top. */
function renderScroller(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.width > 0) props.onScroll?.(event);
      }}
    />
  );
}

function RowSpace(): ReactElement {
  return <View style={styles.rowSpace} />;
}

function DenseSpace(): ReactElement {
  return <View style={styles.denseSpace} />;
}

/** The frame of a long list: it draws only the rows in view and loads pages as they are reached. */
export function ListPage<Item>({
  items,
  keyOf,
  renderItem,
  above,
  empty,
  dense,
  ...frame
}: ListPageProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { query } = frame;
  const refreshControl = usePullToRefresh(query.refetch);
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const loadMore = () => void fetchNextPage?.();

  // The list reports its end once. If a refetch is under way then, the next page follows it.
  const [countAtEnd, setCountAtEnd] = useState<number | null>(null);
  const needsPage = countAtEnd === items?.length && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsPage) void fetchNextPage?.();
  }, [needsPage, fetchNextPage]);

  return (
    <PageFrame {...frame}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        CellRendererComponent={Cell}
        renderScrollComponent={renderScroller}
        ItemSeparatorComponent={dense ? DenseSpace : RowSpace}
        contentContainerStyle={[pageContent.padded, styles.rows, dense && styles.denseRows]}
        ListHeaderComponentStyle={dense ? styles.denseHeader : styles.header}
        ListFooterComponentStyle={styles.footer}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        tabIndex={scrollerTabIndex}
        onEndReached={() => setCountAtEnd(items?.length ?? null)}
        ListHeaderComponent={
          above || query.error ? (
            <View style={styles.above}>
              <StaleNotice query={query} />
              {above}
            </View>
          ) : null
        }
        ListEmptyComponent={query.data === undefined ? <MissingData query={query} /> : empty}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="plain"
              label={t('showMore')}
              busy={query.isFetchingNextPage}
              onPress={loadMore}
            />
          ) : null
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  // The list finds rows by their offsets. One that falls in a gap matches none, and wrong rows are drawn.
  rows: { gap: 0 },
  rowSpace: { height: space.md },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
  denseRows: { paddingTop: space.xs },
  denseSpace: { height: 3 },
  denseHeader: { paddingBottom: space.xs },
  above: { gap: space.sm },
});
