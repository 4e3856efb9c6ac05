import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Waiting } from '@/components/common/Waiting';
import { VirtualList } from '@/components/layout/VirtualList';
import { space } from '@/constants/measures';
import type { HeldPet } from '@/features/pets';
import { FirstSyncGate } from '@/features/syncStatus';
import { useRecords } from '@/sync';

import { buildTimelineRows } from '../services/timelineRows';
import type { Memory } from '../services/timelineRows';
import { MemoryRow } from './MemoryRow';
import { MemoryViewer } from './MemoryViewer';

type Props = { pet: HeldPet; header: ReactElement };

// FlashList computes a layout for every item in `data`, so rows are passed to it a page at a time.
const ROWS_PER_PAGE = 50;

export function MemoryTimeline({ pet, header }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records, ready } = useRecords('memory', { petId: pet.id });
  const rows = buildTimelineRows(records);
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  const listedRows = useMemo(() => rows.slice(0, rowLimit), [rows, rowLimit]);
  const [viewedMemory, setViewedMemory] = useState<Memory | null>(null);
  const openEditor = useCallback(
    ({ petId, id }: Memory) => navigation.navigate('MemoryEditor', { petId, id }),
    [navigation],
  );

  const emptyList = (
    <FirstSyncGate>
      <BlankSlate
        glyph="images-outline"
        title={t('memories.emptyTitle')}
        body={t('memories.emptyBody', { name: pet.name })}
      />
    </FirstSyncGate>
  );

  return (
    <>
      <VirtualList
        data={listedRows}
        onEndReached={() => setRowLimit(listedRows.length + ROWS_PER_PAGE)}
        onEndReachedThreshold={3}
        keyExtractor={({ memories }) => memories[0].id}
        getItemType={({ memories }) => memories[0].kind}
        renderItem={({ item }) => (
          <MemoryRow row={item} onView={setViewedMemory} onEdit={openEditor} />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={ready ? emptyList : <Waiting />}
        contentContainerStyle={styles.list}
      />
      {viewedMemory && (
        <MemoryViewer
          rows={rows}
          initialMemory={viewedMemory}
          onEdit={openEditor}
          onClose={() => setViewedMemory(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.side, paddingTop: space.tight },
  header: { paddingBottom: space.card },
});
