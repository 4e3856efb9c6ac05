import { FlashList } from '@shopify/flash-list';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Waiting } from '@/components/common/Waiting';
import { Stack } from '@/components/layout/Stack';
import { space } from '@/constants/measures';
import { useAction } from '@/hooks/useAction';
import { useMemberSelector } from '@/services/store';

import { ConnectionCallout } from './ConnectionCallout';
import { NotLoaded } from './NotLoaded';

export type PagedQuery = {
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
};

type Props<Item> = {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery;
  /** Undefined until there is a reply, or a saved copy. */
  items: readonly Item[] | undefined;
  renderItem: ListRenderItem<Item>;
  header?: ReactNode;
  empty: ReactNode;
  /** In place of `query.refetch`, for a pull and for "Try again". */
  onRefresh?: () => unknown;
  /** Room at the foot for a floating button. */
  clearance?: number;
};

// New rows at the head should come into view, where the list's default keeps them above it.
const FROM_THE_TOP = { disabled: true };

const Gap = (): ReactNode => <View style={styles.gap} />;

/** An endless list from the server, with its loading, empty, failed and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  header,
  empty,
  onRefresh = query.refetch,
  clearance = space.wide,
  ...list
}: Props<Item>): ReactNode {
  const refresh = useAction(onRefresh);
  const isCutOff = useMemberSelector(({ session }) => session.expired || !session.online);
  const trouble = { error: query.isFetching ? undefined : query.error, onRetry: onRefresh };

  return (
    <>
      {items && (isCutOff || trouble.error !== undefined) && (
        <View style={styles.callout}>
          <ConnectionCallout {...trouble} />
        </View>
      )}
      <FlashList
        {...list}
        tabIndex={0}
        data={items}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_TOP}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        onEndReachedThreshold={2}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        contentContainerStyle={{ paddingHorizontal: space.side, paddingBottom: clearance }}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          header ? (
            <Stack gap="card" style={styles.header}>
              {header}
            </Stack>
          ) : null
        }
        ListEmptyComponent={<>{items ? empty : <NotLoaded {...trouble} />}</>}
        ListFooterComponent={query.isFetchingNextPage ? <Waiting /> : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: space.side, paddingBottom: space.small },
  header: { paddingTop: space.tight, paddingBottom: space.medium },
  gap: { height: space.medium },
});
