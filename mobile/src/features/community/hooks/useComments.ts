import type { PostComment } from '@sunpatch/rules/community/comments';
import { useMemo, useState } from 'react';

import { useItems, useSendOnce } from '@/features/remote';
import type { PagedQuery } from '@/features/remote';
import { useSavedCopy } from '@/services/api/useSavedCopy';

import { postsApi } from '../services/postsApi';

type Comments = {
  query: PagedQuery;
  items: PostComment[] | undefined;
  add: (body: string) => Promise<void>;
  remove: (comment: PostComment) => Promise<void>;
};

const MOST_SAVED_COMMENTS = 40;

export function useComments(postId: string): Comments {
  const query = postsApi.useCommentsInfiniteQuery(postId, { refetchOnMountOrArgChange: true });
  const [addComment] = postsApi.useAddCommentMutation();
  const [deleteComment] = postsApi.useDeleteCommentMutation();
  const sendOnce = useSendOnce(`comment/${postId}`);
  // A new comment shows at the foot at once, though pages before it may not have loaded.
  const [added, setAdded] = useState<PostComment[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);

  const loaded = useItems(query.currentData);
  const toSave = useMemo(() => loaded?.slice(0, MOST_SAVED_COMMENTS), [loaded]);
  const saved = useSavedCopy(`comments/${postId}`, toSave);
  const held = loaded ?? saved;
  const items = useMemo(
    () =>
      held
        ?.concat(added.filter((own) => !held.some(({ id }) => id === own.id)))
        .filter(({ id }) => !removedIds.includes(id)),
    [held, added, removedIds],
  );

  return {
    query,
    items,
    async add(body) {
      const comment = await sendOnce(body, (id) => addComment({ id, postId, body }).unwrap());
      setAdded((before) => [...before, comment]);
    },
    async remove(comment) {
      await deleteComment(comment).unwrap();
      setRemovedIds((before) => [...before, comment.id]);
    },
  };
}
