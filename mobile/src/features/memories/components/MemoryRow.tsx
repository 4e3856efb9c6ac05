import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toneStyle } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { GlyphButton } from '@/components/common/GlyphButton';
import { PendingTag } from '@/components/common/PendingTag';
import { Touch } from '@/components/common/Touch';
import { Problem } from '@/components/form/FieldFrame';
import { Inline, Stack } from '@/components/layout/Stack';
import { corner, glyphSize, space } from '@/constants/measures';
import { palette, tones } from '@/constants/palette';
import { AddedBy } from '@/features/circle';
import { Photo } from '@/features/photos';
import { OtherVersions } from '@/features/syncStatus';
import { useFormats } from '@/hooks/useFormats';

import type { Memory, TimelineRow } from '../services/timelineRows';

type Props = {
  row: TimelineRow;
  onView: (memory: Memory) => void;
  onEdit: (memory: Memory) => void;
};

const MARKER_SIZE = 10;

function dedupeByAuthor(memories: Memory[]): Memory[] {
  const memoryByAuthorId = new Map(memories.map((memory) => [memory.authorId, memory]));
  return [...memoryByAuthorId.values()];
}

/** Children are keyed by index, so FlashList can recycle a row without remounting them. */
export const MemoryRow = memo(function MemoryRow({ row, onView, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const day = useFormats().day(row.day, 'full');
  const { memories } = row;
  const [firstMemory] = memories;

  return (
    <View testID="memory-row" style={styles.row}>
      {row.isFirstOfDay && (
        <View style={styles.dayHeader}>
          <View style={styles.marker} />
          <Copy variant="label" role="heading">
            {day}
          </Copy>
        </View>
      )}
      <View style={[styles.card, toneStyle(firstMemory.photoKey ? 'plain' : 'cream')]}>
        <Inline gap="hair">
          {memories.map(
            (memory, index) =>
              memory.photoKey !== null && (
                <Touch
                  key={index}
                  aria-label={t('memories.viewPhotoLabel', { day })}
                  onPress={() => onView(memory)}
                  style={styles.photoButton}
                >
                  <Photo
                    photoKey={memory.photoKey}
                    style={memories.length > 1 ? styles.squarePhoto : styles.widePhoto}
                  />
                </Touch>
              ),
          )}
        </Inline>
        {firstMemory.caption !== null && (
          <View style={styles.captionRow}>
            <Copy fill style={styles.caption}>
              {firstMemory.caption}
            </Copy>
            <GlyphButton
              glyph="create-outline"
              size={glyphSize.medium}
              color={palette.quiet}
              label={t('memories.editLabel', { day })}
              onPress={() => onEdit(firstMemory)}
            />
          </View>
        )}
      </View>
      <Inline wrap style={styles.footer}>
        {dedupeByAuthor(memories).map((memory, index) => (
          <AddedBy key={index} record={memory} />
        ))}
        <PendingTag of={memories.find(({ pending }) => pending)} />
      </Inline>
      <Stack style={styles.footer}>
        <Problem message={firstMemory.refusal?.message} />
        {firstMemory.otherVersions.length > 0 && (
          <OtherVersions kind="memory" record={firstMemory} />
        )}
      </Stack>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    marginLeft: MARKER_SIZE / 2,
    paddingLeft: space.card,
    paddingBottom: space.tight,
    borderLeftWidth: space.hair,
    borderLeftColor: tones.blue.border,
  },
  dayHeader: { justifyContent: 'center', marginTop: space.tight, marginBottom: space.small },
  marker: {
    position: 'absolute',
    left: -space.card - (MARKER_SIZE + space.hair) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    backgroundColor: palette.periwinkle,
    borderRadius: corner.round,
  },
  card: { borderWidth: 1, borderRadius: corner.card, overflow: 'hidden' },
  photoButton: { flex: 1 },
  widePhoto: { aspectRatio: 4 / 3 },
  squarePhoto: { aspectRatio: 1 },
  captionRow: { flexDirection: 'row', alignItems: 'flex-start', padding: space.hair },
  caption: { paddingLeft: space.medium, paddingVertical: space.medium },
  footer: { marginTop: space.tight },
});
