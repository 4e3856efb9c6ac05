import { compareEntries } from '@sunpatch/rules/care/doses';
import type { MeasureKind } from '@sunpatch/rules/care/kinds';
import { lastDays, monthOf } from '@sunpatch/rules/days';
import type { DayRange } from '@sunpatch/rules/days';
import { useMemo, useState } from 'react';

import type { HeldPet } from '@/features/pets';
import { useToday } from '@/hooks/useClock';
import { useMemberSelector } from '@/services/store';
import { selectOutbox, selectStoredMonths, useRecords } from '@/sync';
import type { Saved } from '@/sync';

export const SPANS = ['month', 'halfYear', 'all'] as const;

type Span = (typeof SPANS)[number];

export type MeasureEntry<Kind extends MeasureKind = MeasureKind> = {
  [Each in MeasureKind]: Saved<Each>;
}[Kind];

export type MeasureHistory<Kind extends MeasureKind> = {
  kind: Kind;
  span: Span;
  setSpan: (span: Span) => void;
  /** Newest first. */
  entries: MeasureEntry<Kind>[];
  /** From the first of those entries to the last. */
  range: DayRange;
  hasOlder: boolean;
  ready: boolean;
};

const SPAN_DAYS = { month: 30, halfYear: 183 };

/** A pet's entries of one kind. Only the months of the chosen span are read from storage. */
export function useMeasureHistory<Kind extends MeasureKind>(
  pet: HeldPet,
  kind: Kind,
): MeasureHistory<Kind> {
  const today = useToday();
  const months = useMemberSelector((state) => selectStoredMonths(state, kind, pet.id));
  const [chosen, setSpan] = useState<Span>();
  const startOf = (span: Span): string =>
    span === 'all' ? '' : lastDays(SPAN_DAYS[span], pet.passedOn ?? today).from;

  const isAllOld = (months.at(-1) ?? today) <= monthOf(startOf('halfYear'));
  const span = chosen ?? (isAllOld ? 'all' : 'halfYear');
  const from = startOf(span);
  const { records, ready } = useRecords<MeasureKind>(kind, { petId: pet.id, from });
  const entries = useMemo(() => [...records].sort((a, b) => compareEntries(b, a)), [records]);
  const hasUnsent = useMemberSelector((state) =>
    selectOutbox(state).some(
      (each) => each.kind === kind && each.key.petId === pet.id && each.content,
    ),
  );
  const days = entries.map(({ day }) => day).sort();

  return {
    kind,
    span,
    setSpan,
    entries: entries as MeasureEntry<Kind>[],
    range: { from: days[0] ?? today, to: days.at(-1) ?? today },
    hasOlder: hasUnsent || months.some((month) => month <= monthOf(from)),
    ready,
  };
}
