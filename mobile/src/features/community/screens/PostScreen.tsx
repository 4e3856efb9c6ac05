import type { FlashListRef } from '@shopify/flash-list';
import type { PostComment } from '@sunpatch/rules/community/comments';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { Page } from '@/components/layout/Page';
import type { HeaderAction } from '@/components/layout/PageHeader';
import { usePinAction } from '@/features/pins';
import { PagedList } from '@/features/remote';
import type { StackProps } from '@/types/routes';

import { CommentBar } from '../components/CommentBar';
import { CommentRow } from '../components/CommentRow';
import { PostArticle } from '../components/PostArticle';
import { PostUnavailable } from '../components/PostUnavailable';
import { useComments } from '../hooks/useComments';
import { usePost } from '../hooks/usePost';
import { useWritingMenu } from '../hooks/useWritingMenu';

export function PostScreen({ route }: StackProps<'Post'>): ReactNode {
  const { t } = useTranslation();
  const { postId } = route.params;
  const sought = usePost(postId);
  const comments = useComments(postId);
  const menu = useWritingMenu(comments.remove);
  const pin = usePinAction('post', postId);
  const list = useRef<FlashListRef<PostComment>>(null);

  const { post } = sought;
  if (!post) return <PostUnavailable {...sought} />;

  const options: HeaderAction = {
    glyph: 'ellipsis-horizontal',
    label: t('community.post.menu'),
    onPress: () => menu.open(post),
  };

  async function addComment(body: string): Promise<void> {
    await comments.add(body);
    requestAnimationFrame(() => list.current?.scrollToEnd({ animated: true }));
  }

  return (
    <Page
      scrolls={false}
      title={t('community.post.title')}
      actions={post.hidden ? [options] : [pin, options]}
      footer={<CommentBar postId={postId} onSend={addComment} />}
    >
      <PagedList
        ref={list}
        query={comments.query}
        items={comments.items}
        onRefresh={() => Promise.all([sought.onRetry(), comments.query.refetch()])}
        header={<PostArticle post={post} />}
        empty={<Copy variant="quiet">{t('community.comments.none')}</Copy>}
        renderItem={({ item }) => <CommentRow comment={item} onMenu={menu.open} />}
      />
      {menu.sheets}
    </Page>
  );
}
