import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { Post, PostFilter } from '@sunpatch/rules/community/posts';
import { useRef } from 'react';
import type { ReactNode } from 'react';

import { PagedList } from '@/features/remote';

import { useFeed } from '../hooks/useFeed';
import { PostCard } from './PostCard';

type Props = { filter: PostFilter; header?: ReactNode; empty: ReactNode; bottomPadding?: number };

const renderPost: ListRenderItem<Post> = ({ item }) => <PostCard post={item} />;

export function PostList({ filter, ...listProps }: Props): ReactNode {
  const feed = useFeed(filter);
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  return (
    <PagedList
      // A new key resets the scroll offset when `filter` changes.
      key={JSON.stringify(filter)}
      ref={listRef}
      {...feed}
      {...listProps}
      renderItem={renderPost}
    />
  );
}
