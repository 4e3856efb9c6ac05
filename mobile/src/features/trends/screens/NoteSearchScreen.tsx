import type { Day } from '@sunpatch/rules/days';
import { indexNotes } from '@sunpatch/rules/trends/noteSearch';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Copy } from '@/components/common/Copy';
import { Waiting } from '@/components/common/Waiting';
import { TextBox } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { Stack } from '@/components/layout/Stack';
import { VirtualList } from '@/components/layout/VirtualList';
import { space } from '@/constants/measures';
import { PetGone, useChosenPet, usePet } from '@/features/pets';
import { useRecords } from '@/sync';
import type { StackProps } from '@/types/routes';

import { FoundNote } from '../components/FoundNote';

export function NoteSearchScreen({ route, navigation }: StackProps<'NoteSearch'>): ReactNode {
  const { t } = useTranslation();
  const { petId } = route.params;
  const pet = usePet(petId);
  const [, choosePet] = useChosenPet();
  const [inputText, setInputText] = useState('');
  const query = useDeferredValue(inputText.trim());
  const { records, ready } = useRecords('assessment', { petId });
  const searchNotes = useMemo(() => indexNotes(records), [records]);
  const results = useMemo(() => searchNotes(query), [searchNotes, query]);
  if (!pet) return <PetGone />;

  const emptyStateKey = query ? 'noMatch' : 'none';
  function openDay(day: Day): void {
    choosePet(petId);
    navigation.navigate('Calendar', { day });
  }

  return (
    <Page scrolls={false} title={t('noteSearch.title', { name: pet.name })}>
      <Stack style={styles.search}>
        <TextBox
          label={t('noteSearch.open')}
          placeholder={t('noteSearch.example')}
          enterKeyHint="search"
          autoCapitalize="none"
          value={inputText}
          onChangeText={setInputText}
        />
        <Copy role="status" aria-live="polite" variant="small">
          {ready && results.length > 0 && t('noteSearch.found', { count: results.length })}
        </Copy>
      </Stack>
      {ready ? (
        <VirtualList
          // Remounts on each query, which resets the scroll offset.
          key={query}
          data={results}
          keyExtractor={({ day }) => day}
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => (
            <FoundNote entry={item} query={query} onPress={() => openDay(item.day)} />
          )}
          ListEmptyComponent={
            <BlankSlate
              glyph="search-outline"
              title={t(`noteSearch.${emptyStateKey}`)}
              body={t(`noteSearch.${emptyStateKey}Body`)}
            />
          }
        />
      ) : (
        <Waiting />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.side, paddingBottom: space.medium },
});
