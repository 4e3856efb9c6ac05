import { useKept } from '@/services/storage/useKept';

import { postsApi } from '../services/postsApi';

type DeletedPosts = { deletedIds: readonly string[]; deletePost: (id: string) => Promise<void> };

const MAX_STORED_ID_COUNT = 100;
const NO_IDS: readonly string[] = [];

/** Persists the ids of deleted posts, since feeds saved for offline use can still contain them. */
export function useDeletedPosts(): DeletedPosts {
  const [deletedIds = NO_IDS, setDeletedIds] = useKept<readonly string[]>('deletedPostIds');
  const [sendDeletion] = postsApi.useDeletePostMutation();

  async function deletePost(id: string): Promise<void> {
    await sendDeletion(id).unwrap();
    setDeletedIds([id, ...deletedIds].slice(0, MAX_STORED_ID_COUNT));
  }

  return { deletedIds, deletePost };
}
