import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Waiting } from '@/components/common/Waiting';
import { Stack } from '@/components/layout/Stack';
import { VirtualList } from '@/components/layout/VirtualList';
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
  isFetchNextPageError?: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
};

type Props<Item> = {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery;
  /** Undefined until there is a response or a saved copy. */
  items: readonly Item[] | undefined;
  renderItem: ListRenderItem<Item>;
  header?: ReactNode;
  empty: ReactNode;
  /** Replaces the full-size error state where `header` is the main content. The banner then shows. */
  errorPlaceholder?: ReactNode;
  /** Replaces `query.refetch` for pull-to-refresh and "Try again". */
  onRefresh?: () => unknown;
  bottomPadding?: number;
};

const Separator = (): ReactNode => <View style={styles.separator} />;

// FlashList calls `onEndReached` once per approach, and RTK Query ignores it during a refetch.
function NextPageFooter({ query }: { query: PagedQuery }): ReactNode {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Waiting />;
  if (!query.hasNextPage) return null;
  return <ActionButton variant="link" label={t('remote.showMore')} onPress={query.fetchNextPage} />;
}

/** An infinite list from the server, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  header,
  empty,
  errorPlaceholder,
  onRefresh = query.refetch,
  bottomPadding = space.wide,
  ...listProps
}: Props<Item>): ReactNode {
  const refresh = useAction(onRefresh);
  const isDisconnected = useMemberSelector(({ session }) => session.expired || !session.online);
  const error = query.isFetching ? undefined : query.error;
  const onRetry = query.isFetchNextPageError ? query.fetchNextPage : onRefresh;
  const hasContent = items !== undefined || errorPlaceholder !== undefined;
  const showsBanner = hasContent && (isDisconnected || error !== undefined);
  const placeholder = showsBanner ? (
    errorPlaceholder
  ) : (
    <NotLoaded error={error} onRetry={onRetry} />
  );

  return (
    <>
      {showsBanner && (
        <ScrollView tabIndex={0} bounces={false} scrollsToTop={false} style={styles.banner}>
          <ConnectionCallout error={error} onRetry={onRetry} />
        </ScrollView>
      )}
      <VirtualList
        {...listProps}
        tabIndex={0}
        data={items}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        onEndReachedThreshold={2}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        contentContainerStyle={{ paddingHorizontal: space.side, paddingBottom: bottomPadding }}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          header ? (
            <Stack gap="card" style={styles.header}>
              {header}
            </Stack>
          ) : null
        }
        ListEmptyComponent={<>{items ? empty : placeholder}</>}
        ListFooterComponent={<NextPageFooter query={query} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // `maxHeight` leaves room for the list at large font scales.
  banner: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '45%',
    marginHorizontal: space.side,
    marginBottom: space.small,
  },
  header: { paddingTop: space.tight, paddingBottom: space.medium },
  separator: { height: space.medium },
});
