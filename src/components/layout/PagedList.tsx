import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_CLEARANCE, READABLE } from '../../constants/layout';
import { GAP } from '../../constants/theme';
import type { ListRead } from '../../hooks/data/reads';
import { useSlow } from '../../hooks/useSettled';
import { Button, Heading, Stack } from '../basics';
import { Blank, Spinner, Unread, type BlankProps } from '../feedback';
import { ScrollBody } from './ScrollBody';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Item> {
  list: ListRead<Item>;
  children(item: Item, previous: Item | undefined): ReactNode;
  empty: BlankProps;
  /** Stands above the rows, and stays when there are none. */
  header?: ReactNode;
  /** A heading stands wherever this changes. */
  groupOf?(item: Item): string;
  /** The row to load and scroll to. */
  focusId?: string;
  /** Starts at its end, and loads more at its top. */
  thread?: boolean;
}

const THREAD_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };
// A list that held its position would leave a new first row out of sight.
const LIST_POSITION = { disabled: true };

/** Every list: it owns loading, empty, failing, offline and paging. */
export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { list, header, empty } = props;
  const waiting = useSlow(list.outdated);
  if (list.data?.length && !waiting) return <Rows {...props} items={list.data} />;
  return (
    <ScrollBody>
      {header}
      {list.data && !waiting ? <Blank {...empty} /> : <Unread read={list} />}
    </ScrollBody>
  );
}

function Rows<Item extends { id: string }>({
  list,
  items,
  children,
  header,
  groupOf,
  focusId,
  thread,
}: Props<Item> & { items: Item[] }): ReactElement {
  const { hasMore, loadMore, problem, outdated } = list;
  const rows = useRef<FlashListRef<Item>>(null);
  const [drawn, setDrawn] = useState(false);
  const refreshControl = usePullToRefresh();
  const clearance = useSafeAreaInsets().bottom + FLOATING_CLEARANCE;

  const focusIndex = focusId ? items.findIndex(({ id }) => id === focusId) : undefined;
  const searchedThrough = focusIndex === -1 && hasMore ? items.length : 0;
  useEffect(() => {
    if (searchedThrough) void loadMore();
    else if (drawn && focusIndex !== undefined && focusIndex >= 0)
      void rows.current?.scrollToIndex({ index: focusIndex, viewPosition: 0.3 });
  }, [drawn, focusIndex, loadMore, searchedThrough]);

  useEffect(() => {
    if (outdated) rows.current?.scrollToTop();
  }, [outdated]);

  const more = hasMore && (problem ? <Button label="Load more" kind="plain" onPress={loadMore} /> : <Spinner />);
  const reachEdge = (): void => void (hasMore && loadMore());

  return (
    <FlashList
      ref={rows}
      tabIndex={0}
      // The first frame holds only what is in view.
      drawDistance={drawn ? 500 : 0}
      data={items}
      keyExtractor={({ id }) => id}
      onLoad={() => setDrawn(true)}
      renderItem={({ item, index }) => {
        const previous = items[index - 1];
        const group = groupOf?.(item);
        return (
          <Stack style={styles.row}>
            {!!group && group !== (previous && groupOf?.(previous)) && <Heading title={group} />}
            {children(item, previous)}
          </Stack>
        );
      }}
      ListHeaderComponent={
        <Stack style={[styles.row, header ? styles.header : styles.noHeader]}>{thread ? more : header}</Stack>
      }
      ListFooterComponent={thread ? null : <View style={{ paddingBottom: clearance }}>{more}</View>}
      maintainVisibleContentPosition={thread ? THREAD_POSITION : LIST_POSITION}
      keyboardShouldPersistTaps="handled"
      {...(thread
        ? { onStartReached: reachEdge }
        : { onEndReached: reachEdge, onEndReachedThreshold: 2, refreshControl })}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...READABLE, paddingHorizontal: GAP.gutter, paddingBottom: GAP.md },
  header: { paddingTop: GAP.gutter },
  noHeader: { paddingTop: GAP.xs },
});
