import { useMemberSelector } from '@/services/store';
import { selectRecords, selectStoredMonths } from '@/sync';

const CARE_KINDS = ['assessment', 'medicine', 'dose', 'weight', 'breathing', 'symptom'] as const;

/** Whether `petId` has any care record, in memory or in storage that has not been read yet. */
export function useHasCareHistory(petId: string): boolean {
  return useMemberSelector((state) =>
    CARE_KINDS.some(
      (kind) =>
        selectStoredMonths(state, kind, petId).length > 0 ||
        selectRecords(state, kind, { petId }).length > 0,
    ),
  );
}
