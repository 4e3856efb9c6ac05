import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useIsLive } from '@/services/socket/hooks';
import { useMemberDispatch, useMemberSelector } from '@/services/store';

import { removeSavedPosts, revalidateSavedPosts } from '../services/savedPosts';
import { selectUnavailablePostIds } from '../slice';

/** Revalidates the saved posts on each connection, and removes hidden and deleted ones. */
export function SavedPostMaintenance(): null {
  const dispatch = useMemberDispatch();
  const isConnected = useIsLive();
  const unavailableIds = useMemberSelector(selectUnavailablePostIds, shallowEqual);

  useEffect(() => {
    if (isConnected) dispatch(revalidateSavedPosts()).catch(console.error);
  }, [dispatch, isConnected]);

  useEffect(() => {
    if (unavailableIds.length > 0) dispatch(removeSavedPosts(unavailableIds)).catch(console.error);
  }, [dispatch, unavailableIds]);

  return null;
}
