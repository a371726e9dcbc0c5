import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { KeyboardScroll } from './keyboard';
import { PageFrame, pageContent, scrollerTabIndex, type PageFrameProps } from './PageFrame';
import { MissingData, StaleNotice, usePullToRefresh } from './QueryStates';

interface PageProps<Data> extends Omit<PageFrameProps, 'children'> {
  query?: PageQuery<Data>;
  /** Pull to refresh for a page that has no query. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  /** With a query, a function that is called once there is data. */
  children?: ReactNode | ((data: Data) => ReactNode);
}

/** The frame of every screen that is not a long list. Its content scrolls clear of the keyboard. */
export function Page<Data>({
  onRefresh,
  contentStyle,
  children,
  ...frame
}: PageProps<Data>): ReactElement {
  const { query } = frame;
  const refreshControl = usePullToRefresh(onRefresh ?? query?.refetch);

  const content = () => {
    if (query && query.data === undefined) return <MissingData query={query} />;
    if (typeof children !== 'function') return children;
    return query?.data === undefined ? null : children(query.data);
  };

  return (
    <PageFrame {...frame}>
      <KeyboardScroll
        contentContainerStyle={[pageContent.padded, contentStyle]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        tabIndex={scrollerTabIndex}
      >
        <StaleNotice query={query} />
        {content()}
      </KeyboardScroll>
    </PageFrame>
  );
}
