import { useFocusEffect } from '@react-navigation/native';
import { homeMoment } from '@sunpatch/rules/care/homeClock';
import type { CheckIn } from '@sunpatch/rules/circle/kind';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeClock } from '@/hooks/useHomeClock';
import { useKept } from '@/services/storage/useKept';
import { useSync } from '@/sync';

import { CHECK_INS } from '../checkIns';

const POLL_INTERVAL_MS = 60_000;

/** Returns a function that formats the time of the last sync by `memberId`, in `timeZone`. */
export function useLastSynced(timeZone: string | null): (memberId: string) => string {
  const { t } = useTranslation();
  const sync = useSync();
  const { today, when: formatMoment } = useHomeClock(timeZone);
  const [checkIns] = useKept<CheckIn[]>(CHECK_INS);

  // A check-in emits no socket event, so poll while the screen has focus. Each poll is a full sync:
  // fetching the times alone would show a recent time for entries that were not pulled yet.
  useFocusEffect(
    useCallback(() => {
      sync.syncSoon();
      const timer = setInterval(() => sync.syncSoon(), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [sync]),
  );

  return (memberId) => {
    const checkIn = checkIns?.find((candidate) => candidate.memberId === memberId);
    if (!checkIn) return t('circle.neverSynced');
    const moment = homeMoment(timeZone, checkIn.syncedAt);
    const messageKey = moment.day === today ? 'circle.lastSyncedToday' : 'circle.lastSynced';
    return t(messageKey, { when: formatMoment(moment, today) });
  };
}
