import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { PendingTag } from '@/components/common/PendingTag';
import { TickBox } from '@/components/common/TickBox';
import { Touch } from '@/components/common/Touch';
import { Inline } from '@/components/layout/Stack';
import { corner, glyphSize, space } from '@/constants/measures';
import { palette, tones } from '@/constants/palette';
import { useChosenPet, usePet } from '@/features/pets';
import { PinButton } from '@/features/pins';
import { useDueWords } from '@/hooks/useDueWords';

import { useTaskActions } from '../hooks/useTaskActions';
import type { SavedTask } from '../hooks/useTasks';

type Props = { task: SavedTask };

function TickAndOpen({ task, children }: PropsWithChildren<Props>): ReactNode {
  const navigation = useNavigation();
  const { setDone } = useTaskActions();
  return (
    <>
      <TickBox label={task.title} ticked={task.done} onChange={(done) => setDone(task, done)} />
      <Touch
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        style={styles.words}
      >
        {children}
      </Touch>
    </>
  );
}

/** A line on Today. It names its pet only when that isn't the pet whose day is showing. */
export function BriefTaskRow({ task, overdue }: Props & { overdue: boolean }): ReactNode {
  const { t } = useTranslation();
  const pet = usePet(task.petId);
  const [chosen] = useChosenPet();
  const when = useDueWords().brief(task.dueAt!);
  return (
    <Inline gap="hair">
      <TickAndOpen task={task}>
        <Inline spread wrap style={styles.compactRow}>
          <Copy>
            {task.title}
            {pet && pet !== chosen && <Copy color={palette.quiet}> · {pet.name}</Copy>}
          </Copy>
          <Inline wrap>
            <PendingTag of={task} />
            <Copy variant="label" color={overdue ? tones.monitor.ink : palette.link}>
              {overdue ? t('tasks.groups.overdue') : when}
            </Copy>
          </Inline>
        </Inline>
      </TickAndOpen>
    </Inline>
  );
}

export function TaskCard({ task }: Props): ReactNode {
  const { t } = useTranslation();
  const dueWords = useDueWords();
  const pet = usePet(task.petId);
  const { id, title, dueAt, remind, done } = task;
  const details = [dueAt && dueWords.full(dueAt), pet?.name].filter(Boolean);

  return (
    <Card tone={done ? 'outline' : 'plain'} style={styles.card}>
      <TickAndOpen task={task}>
        <Copy variant={done ? 'body' : 'strong'} style={done && styles.done}>
          {title}
        </Copy>
        <Inline wrap style={styles.compactRow}>
          {details.length > 0 && <Copy variant="small">{details.join(' · ')}</Copy>}
          {remind && dueAt !== null && !done && (
            // Without `collapsable`, the native renderer flattens this view and drops its label.
            <View collapsable={false} role="img" aria-label={t('tasks.reminds')}>
              <Glyph name="alarm-outline" size={glyphSize.small} color={palette.link} />
            </View>
          )}
          <PendingTag of={task} />
        </Inline>
      </TickAndOpen>
      <PinButton targetType="task" targetId={id} name={title} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
    marginBottom: space.small,
    paddingVertical: space.small,
  },
  words: {
    flex: 1,
    paddingHorizontal: space.hair,
    paddingVertical: space.tight,
    borderRadius: corner.tick,
  },
  compactRow: { rowGap: 0 },
  done: { color: palette.quiet, textDecorationLine: 'line-through' },
});
