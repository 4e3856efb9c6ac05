import type { MOST_JOTTED } from '@sunpatch/rules/decisions/kinds';
import { inWrittenOrder } from '@sunpatch/rules/decisions/order';
import { useMemo } from 'react';

import { useRecords } from '@/sync';
import type { Saved } from '@/sync';

/** A pet's favourite things, signs or questions, in the order they were written. */
export function useJottings<Kind extends keyof typeof MOST_JOTTED>(
  kind: Kind,
  petId: string,
): Saved<Kind>[] {
  const { records } = useRecords(kind, { petId });
  return useMemo(() => inWrittenOrder(records), [records]);
}
