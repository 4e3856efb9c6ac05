import { MOST_SEARCH_CHARACTERS } from '@sunpatch/rules/community/posts';
import type { Condition } from '@sunpatch/rules/conditions';
import { findTextProblem, trimText } from '@sunpatch/rules/input/characters';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { BlankSlate } from '@/components/common/BlankSlate';
import { GlyphButton } from '@/components/common/GlyphButton';
import { Problem } from '@/components/form/FieldFrame';
import { TextBox } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { Inline, Stack } from '@/components/layout/Stack';
import { leastHeight, space } from '@/constants/measures';

import { ConditionChips } from '../components/ConditionChips';
import { PostList } from '../components/PostList';

function SearchBar({ onSearch }: { onSearch: (words: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const problem = findTextProblem(typed, 0, MOST_SEARCH_CHARACTERS);

  function search(): void {
    if (problem) return;
    Keyboard.dismiss();
    onSearch(trimText(typed));
  }

  return (
    <Stack style={styles.bar}>
      <Inline style={styles.row}>
        <Stack fill>
          <TextBox
            autoFocus
            label={t('community.search.label')}
            placeholder={t('community.search.example')}
            enterKeyHint="search"
            autoCapitalize="none"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={search}
          />
        </Stack>
        <GlyphButton
          variant="filled"
          glyph="search"
          label={t('community.search.go')}
          onPress={search}
          style={styles.go}
        />
      </Inline>
      <Problem message={problem} />
    </Stack>
  );
}

export function PostSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [q, setWords] = useState('');
  const [condition, setCondition] = useState<Condition>();
  const slate = (name: 'start' | 'none'): ReactNode => (
    <BlankSlate
      glyph="search-outline"
      title={t(`community.search.${name}Title`)}
      body={t(`community.search.${name}Body`)}
    />
  );

  return (
    <Page scrolls={false} title={t('community.search.title')}>
      <Stack gap="medium" style={styles.controls}>
        <SearchBar onSearch={setWords} />
        <ConditionChips value={condition} onChange={setCondition} />
      </Stack>
      {q ? (
        <PostList filter={{ q, condition }} empty={slate('none')} />
      ) : (
        <ScrollView tabIndex={0}>{slate('start')}</ScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: space.medium },
  bar: { paddingHorizontal: space.side },
  row: { alignItems: 'flex-end' },
  go: { width: leastHeight.input, height: leastHeight.input },
});
