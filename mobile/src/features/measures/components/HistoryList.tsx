import type { MeasureKind } from '@sunpatch/rules/care/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BlankSlate } from '@/components/common/BlankSlate';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Copy } from '@/components/common/Copy';
import { Waiting } from '@/components/common/Waiting';
import { Inline, Stack } from '@/components/layout/Stack';
import { VirtualList } from '@/components/layout/VirtualList';
import { space } from '@/constants/measures';
import type { HeldPet } from '@/features/pets';

import { SPANS } from '../hooks/useMeasureHistory';
import type { MeasureEntry, MeasureHistory } from '../hooks/useMeasureHistory';
import { EntryRow } from './EntryRow';
import type { EntryWords } from './EntryRow';

type Props<Kind extends MeasureKind> = {
  pet: HeldPet;
  history: MeasureHistory<Kind>;
  wordsOf: (entry: MeasureEntry<Kind>) => EntryWords;
  summary?: ReactNode;
  chart?: ReactNode;
  /** Shown even while there are no entries. */
  settings?: ReactNode;
};

const GLYPHS = {
  weight: 'scale-outline',
  breathing: 'moon-outline',
  symptom: 'document-text-outline',
} as const;

export function HistoryList<Kind extends MeasureKind>({
  pet,
  history: { kind, span, setSpan, entries, hasOlder, ready },
  wordsOf,
  summary,
  chart,
  settings,
}: Props<Kind>): ReactNode {
  const { t } = useTranslation();
  const measure: MeasureKind = kind;
  const isLiving = pet.status === 'living';

  if (ready && entries.length === 0 && !hasOlder) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[styles.list, styles.blank]}>
        <BlankSlate
          glyph={GLYPHS[kind]}
          title={t(isLiving ? `measures.${measure}.emptyTitle` : 'measures.noneRecorded')}
          body={t(isLiving ? `measures.${measure}.emptyBody` : 'assessment.closed', {
            name: pet.name,
          })}
        />
        {settings}
      </ScrollView>
    );
  }

  if (!ready) return <Waiting />;
  return (
    <VirtualList
      tabIndex={0}
      data={entries}
      keyExtractor={({ day, id }) => day + id}
      renderItem={({ item }) => <EntryRow pet={pet} kind={kind} entry={item} {...wordsOf(item)} />}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Stack gap="card">
          {summary}
          <Inline wrap role="radiogroup" aria-label={t('measures.span')}>
            {SPANS.map((each) => (
              <ChoiceChip
                key={each}
                label={t(`measures.spans.${each}`)}
                chosen={each === span}
                onPress={() => setSpan(each)}
              />
            ))}
          </Inline>
          {chart}
          {settings}
          <Copy variant="heading" role="heading">
            {t('measures.history')}
          </Copy>
          {entries.length === 0 && <Copy variant="quiet">{t('measures.noneInSpan')}</Copy>}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.side, paddingTop: space.tight, paddingBottom: space.wide },
  blank: { flexGrow: 1, paddingBottom: 0 },
});
