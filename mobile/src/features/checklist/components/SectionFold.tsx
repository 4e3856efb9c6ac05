import type { ChecklistSection } from '@sunpatch/rules/plan/checklist';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import type { GlyphName } from '@/components/common/Glyph';
import { ListRow } from '@/components/common/ListRow';
import { Stack } from '@/components/layout/Stack';
import { corner, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import type { SectionProgress } from '../hooks/useChecklist';
import { EntryRow } from './EntryRow';

const GLYPHS: Record<ChecklistSection, GlyphName> = {
  what_matters: 'sunny-outline',
  vet: 'medkit-outline',
  sudden_change: 'moon-outline',
  time_together: 'paw-outline',
  the_day: 'heart-outline',
  aftercare: 'leaf-outline',
  afterwards: 'home-outline',
};

export function SectionFold({ section }: { section: SectionProgress }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { id, title, entries, doneCount, isObsolete } = section;
  const progressLabel = t('checklist.progress', { done: doneCount, all: entries.length });

  return (
    <Card tone={isOpen ? 'outline' : 'plain'} style={styles.card}>
      <ListRow
        glyph={GLYPHS[id]}
        title={title}
        detail={isObsolete ? t('checklist.savedEarlier') : progressLabel}
        aria-expanded={isOpen}
        trailing={
          <Glyph name={isOpen ? 'chevron-down' : 'chevron-forward'} color={palette.quiet} />
        }
        onPress={() => setOpen(!isOpen)}
        style={styles.heading}
      />
      {isOpen && (
        <Stack gap="tight" style={styles.entries}>
          {!isObsolete && <Copy variant="quiet">{t(`checklist.openings.${id}`)}</Copy>}
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  heading: {
    paddingHorizontal: space.card,
    paddingVertical: space.medium + space.hair,
    borderRadius: corner.card,
  },
  entries: { paddingHorizontal: space.card, paddingBottom: space.small },
});
