import type { ListRenderItem } from '@shopify/flash-list';
import type { Post, PostFilter } from '@sunpatch/rules/community/posts';
import type { ReactNode } from 'react';

import { PagedList } from '@/features/remote';

import { useFeed } from '../hooks/useFeed';
import { PostCard } from './PostCard';

type Props = { filter: PostFilter; header?: ReactNode; empty: ReactNode; clearance?: number };

const renderPost: ListRenderItem<Post> = ({ item }) => <PostCard post={item} />;

export function PostList({ filter, ...list }: Props): ReactNode {
  const feed = useFeed(filter);
  // The key starts each filter's list at its top.
  return <PagedList key={JSON.stringify(filter)} {...feed} {...list} renderItem={renderPost} />;
}
