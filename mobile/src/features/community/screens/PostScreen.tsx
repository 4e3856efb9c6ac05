import type { FlashListRef } from '@shopify/flash-list';
import type { PostComment } from '@sunpatch/rules/community/comments';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { Page } from '@/components/layout/Page';
import type { HeaderAction } from '@/components/layout/PageHeader';
import { usePinAction } from '@/features/pins';
import { PagedList, useRefreshOnReturn } from '@/features/remote';
import { SuspendedCallout } from '@/features/safety';
import { useProfile } from '@/services/session/hooks';
import type { StackProps } from '@/types/routes';

import { CommentBar } from '../components/CommentBar';
import { CommentRow } from '../components/CommentRow';
import { PostArticle } from '../components/PostArticle';
import { PostUnavailable } from '../components/PostUnavailable';
import { useComments } from '../hooks/useComments';
import { useContentMenu } from '../hooks/useContentMenu';
import { usePost } from '../hooks/usePost';

export function PostScreen({ route }: StackProps<'Post'>): ReactNode {
  const { t } = useTranslation();
  const { postId } = route.params;
  const { suspended } = useProfile();
  const postResult = usePost(postId);
  const comments = useComments(postId);
  const menu = useContentMenu(comments.deleteComment);
  const pinAction = usePinAction('post', postId);
  const listRef = useRef<FlashListRef<PostComment>>(null);

  const refetchAll = (): unknown => Promise.all([postResult.onRetry(), comments.query.refetch()]);
  useRefreshOnReturn(refetchAll);

  const scrollToComment = useEffectEvent((commentId: string) => {
    const item = comments.items?.find(({ id }) => id === commentId);
    if (item) listRef.current?.scrollToItem({ item, viewPosition: 0.5, animated: true });
  });
  useEffect(() => {
    if (comments.lastSentId) scrollToComment(comments.lastSentId);
  }, [comments.lastSentId]);

  const { post } = postResult;
  if (!post) return <PostUnavailable {...postResult} />;

  const menuAction: HeaderAction = {
    glyph: 'ellipsis-horizontal',
    label: t('community.post.menu'),
    onPress: () => menu.openMenu(post),
  };

  return (
    <Page
      scrolls={false}
      title={t('community.post.title')}
      actions={post.hidden ? [menuAction] : [pinAction, menuAction]}
      footer={!suspended && <CommentBar postId={postId} onSend={comments.sendComment} />}
    >
      <PagedList
        ref={listRef}
        query={comments.query}
        items={comments.items}
        onRefresh={refetchAll}
        header={
          <>
            <SuspendedCallout />
            <PostArticle post={post} />
          </>
        }
        empty={<Copy variant="quiet">{t('community.comments.none')}</Copy>}
        errorPlaceholder={<Copy variant="quiet">{t('community.comments.notLoaded')}</Copy>}
        renderItem={({ item }) => <CommentRow comment={item} onMenu={menu.openMenu} />}
      />
      {menu.sheets}
    </Page>
  );
}
