import { useFocusEffect } from '@react-navigation/native';
import type { CheckIn } from '@sunpatch/rules/circle/kind';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeClock } from '@/hooks/useHomeClock';
import { useKept } from '@/services/storage/useKept';
import { useMemberDispatch } from '@/services/store';
import { useSync } from '@/sync';

import { CHECK_INS, swapCheckIns } from '../checkIns';

const REFRESH_MS = 60_000;

/** Says when someone last synced. Nobody is nudged for a sync with no news, so it asks while on show. */
export function useLastSynced(zone: string | null): (memberId: string) => string {
  const { t } = useTranslation();
  const dispatch = useMemberDispatch();
  const sync = useSync();
  const { when } = useHomeClock(zone);
  const [checkIns] = useKept<CheckIn[]>(CHECK_INS);

  useFocusEffect(
    useCallback(() => {
      async function refresh(): Promise<void> {
        // A sync finds out why the server didn't answer, and raises the warning.
        if (!(await dispatch(swapCheckIns({ justSynced: false })))) sync.syncSoon();
      }
      void refresh();
      const timer = setInterval(refresh, REFRESH_MS);
      return () => clearInterval(timer);
    }, [dispatch, sync]),
  );

  return (memberId) => {
    const last = checkIns?.find((checkIn) => checkIn.memberId === memberId);
    return last ? t('circle.lastSynced', { when: when(last.syncedAt) }) : t('circle.neverSynced');
  };
}
