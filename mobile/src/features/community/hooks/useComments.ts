import type { PostComment } from '@sunpatch/rules/community/comments';
import { useMemo, useState } from 'react';

import { useItems, useSendOnce } from '@/features/remote';
import type { PagedQuery } from '@/features/remote';
import { useSavedCopy } from '@/services/api/useSavedCopy';

import { postsApi } from '../services/postsApi';

type Comments = {
  query: PagedQuery;
  items: PostComment[] | undefined;
  lastSentId: string | undefined;
  sendComment: (body: string) => Promise<void>;
  deleteComment: (comment: PostComment) => Promise<void>;
};

const MAX_SAVED_COMMENT_COUNT = 40;

/** Keeps the first occurrence of each id. */
function deduplicateById(comments: PostComment[]): PostComment[] {
  const commentsById = new Map<string, PostComment>();
  for (const comment of comments) {
    if (!commentsById.has(comment.id)) commentsById.set(comment.id, comment);
  }
  return [...commentsById.values()];
}

export function useComments(postId: string): Comments {
  const query = postsApi.useCommentsInfiniteQuery(postId, { refetchOnMountOrArgChange: true });
  const [sendCreation] = postsApi.useAddCommentMutation();
  const [sendDeletion] = postsApi.useDeleteCommentMutation();
  const sendOnce = useSendOnce(`comment/${postId}`);
  const [prepended, setPrepended] = useState<PostComment[]>([]);
  const [appended, setAppended] = useState<PostComment[]>([]);
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  const [lastSentId, setLastSentId] = useState<string>();

  const fetched = useItems(query.currentData);
  const commentsToSave = useMemo(() => fetched?.slice(0, MAX_SAVED_COMMENT_COUNT), [fetched]);
  const saved = useSavedCopy(`comments/${postId}`, commentsToSave);
  const loaded = fetched ?? saved;
  const items = useMemo(() => {
    if (!loaded) return undefined;
    const comments = deduplicateById([...prepended, ...loaded, ...appended]);
    return comments.filter(({ id }) => !deletedIds.includes(id));
  }, [prepended, loaded, appended, deletedIds]);

  async function sendComment(body: string): Promise<void> {
    const comment = await sendOnce(body, (id) => sendCreation({ id, postId, body }).unwrap());
    // Pages that are still unloaded would push an appended comment off screen.
    if (query.hasNextPage) setPrepended((previous) => [...previous, comment]);
    else setAppended((previous) => [...previous, comment]);
    setLastSentId(comment.id);
  }

  async function deleteComment(comment: PostComment): Promise<void> {
    await sendDeletion(comment).unwrap();
    setDeletedIds((previous) => [...previous, comment.id]);
  }

  return { query, items, lastSentId, sendComment, deleteComment };
}
