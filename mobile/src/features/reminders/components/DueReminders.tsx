import type { Reminder } from '@sunpatch/rules/plan/reminder';
import { dueReminders, SWITCH_FOR } from '@sunpatch/rules/plan/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Disc } from '@/components/common/Disc';
import { GlyphButton } from '@/components/common/GlyphButton';
import { ListRow } from '@/components/common/ListRow';
import { Inline } from '@/components/layout/Stack';
import { glyphSize, space } from '@/constants/measures';
import { useDueWords } from '@/hooks/useDueWords';
import { useKept } from '@/services/storage/useKept';

import { useDelivery } from '../hooks/useDelivery';
import { useOpenLink } from '../hooks/useOpenLink';
import { useReminders } from '../hooks/useReminders';
import { useWording } from '../hooks/useWording';
import { SWITCH_GLYPHS } from '../switchGlyphs';

const MOST_SHOWN = 3;

// With its time, so that a task which is moved comes up again.
const markOf = ({ id, at }: Reminder): string => `${id} ${at}`;

/** Stands in for notifications on a device that can't show them. */
export function DueReminders(): ReactNode {
  const { t } = useTranslation();
  const { permission } = useDelivery();
  const word = useWording();
  const dueWords = useDueWords();
  const open = useOpenLink();
  const due = useReminders(dueReminders);
  const [kept, keep] = useKept<string[]>('dismissedReminders');
  const dismissed = new Set(kept);
  const waiting = due.filter((reminder) => !dismissed.has(markOf(reminder)));
  if (permission === 'granted' || waiting.length === 0) return null;

  const dismiss = (reminder: Reminder): void =>
    keep(due.map(markOf).filter((mark) => dismissed.has(mark) || mark === markOf(reminder)));
  const dismissAll = {
    label: t('reminders.dismissAll', { count: waiting.length }),
    onPress: () => keep(due.map(markOf)),
  };

  return (
    <Card
      tone="cream"
      title={t('reminders.title')}
      action={waiting.length > MOST_SHOWN ? dismissAll : undefined}
      testID="due-reminders"
    >
      {waiting.slice(0, MOST_SHOWN).map((reminder) => {
        const { id, at, title, body, link } = word(reminder);
        return (
          <Inline key={id} gap="hair">
            <ListRow
              leading={<Disc tone="outline" glyph={SWITCH_GLYPHS[SWITCH_FOR[reminder.kind]]} />}
              title={title}
              detail={`${reminder.kind === 'task' ? dueWords.full(at) : dueWords.day(at)} · ${body}`}
              trailing={null}
              onPress={() => open(link)}
              style={styles.row}
            />
            <GlyphButton
              glyph="close"
              size={glyphSize.medium}
              label={t('reminders.dismiss', { title })}
              onPress={() => dismiss(reminder)}
              style={styles.dismiss}
            />
          </Inline>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 }, dismiss: { marginRight: -space.medium } });
