import { useNavigation } from '@react-navigation/native';
import type { MeasureKind } from '@sunpatch/rules/care/kinds';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { GlyphButton } from '@/components/common/GlyphButton';
import { PendingTag } from '@/components/common/PendingTag';
import { Inline, Stack } from '@/components/layout/Stack';
import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import type { SheetChoice } from '@/components/modal/ChoiceSheet';
import { useConfirmDelete } from '@/components/modal/useConfirmDelete';
import { glyphSize, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { useAuthorName } from '@/features/circle';
import type { HeldPet } from '@/features/pets';
import { OtherVersions } from '@/features/syncStatus';
import { useHomeClock } from '@/hooks/useHomeClock';
import { useProfile } from '@/services/session/hooks';
import { useSync } from '@/sync';

import type { MeasureEntry } from '../hooks/useMeasureHistory';

export type EntryWords = { title: string; note?: string | null; tag?: ReactNode };

type Props = EntryWords & { pet: HeldPet; kind: MeasureKind; entry: MeasureEntry };

/** One entry of a history. Its author can edit or delete it, and the owner can delete anyone's. */
export function EntryRow({ pet, kind, entry, title, note, tag }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDelete = useConfirmDelete();
  const sync = useSync();
  const when = useHomeClock(pet.timeZone).when(entry.at);
  const author = useAuthorName(pet.id)(entry.authorId);
  // By id, since the list hands a row to another entry when one arrives above it.
  const [menuFor, setMenuFor] = useState<string>();
  const isMine = entry.authorId === useProfile().id;
  const isOpen = pet.status === 'living';
  const { day, id } = entry;

  const edit: SheetChoice = {
    glyph: 'create-outline',
    title: t('common.edit'),
    onPress: () =>
      navigation.navigate('MeasureEditor', { petId: pet.id, kind, entry: { day, id } }),
  };
  const remove: SheetChoice = {
    glyph: 'trash-outline',
    title: t('common.delete'),
    destructive: true,
    async onPress() {
      const isConfirmed = await confirmDelete({
        title: t('measures.deleteTitle'),
        body: t('measures.deleteBody', { name: pet.name }),
      });
      if (isConfirmed) await sync.remove(kind, entry);
    },
  };

  return (
    <Stack testID="measure" style={styles.row}>
      <Inline>
        <Stack gap="hair" fill>
          <Inline wrap>
            <Copy variant="strong">{title}</Copy>
            {tag}
            <PendingTag of={entry} />
          </Inline>
          {note ? <Copy selectable>{note}</Copy> : null}
          <Copy variant="small">{author === null ? when : `${when} · ${author}`}</Copy>
        </Stack>
        {isOpen && (isMine || pet.isOwn) && (
          <GlyphButton
            glyph="ellipsis-horizontal"
            size={glyphSize.medium}
            color={palette.quiet}
            label={t('measures.options', { title, when })}
            onPress={() => setMenuFor(id)}
          />
        )}
      </Inline>
      <OtherVersions kind={kind} record={entry} readOnly={!isOpen || !isMine} />
      {menuFor === id && (
        <ChoiceSheet
          title={title}
          choices={isMine ? [edit, remove] : [remove]}
          onClose={() => setMenuFor(undefined)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.medium, borderBottomWidth: 1, borderColor: palette.cardBorder },
});
