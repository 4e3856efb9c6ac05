import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { groupTasks, TASK_GROUPS } from '@sunpatch/rules/plan/tasks';
import type { TaskGroup } from '@sunpatch/rules/plan/tasks';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { BlankSlate } from '@/components/common/BlankSlate';
import { Copy } from '@/components/common/Copy';
import { space } from '@/constants/measures';
import { FirstSyncGate } from '@/features/syncStatus';
import { useMinute } from '@/hooks/useClock';

import { useTasks } from '../hooks/useTasks';
import type { SavedTask } from '../hooks/useTasks';
import { TaskCard } from './TaskRows';

type Line = TaskGroup | SavedTask;

// Holding a row in place would follow a ticked task down to "Done".
const NO_ANCHOR = { disabled: true };

function GroupHeading({ group }: { group: TaskGroup }): ReactNode {
  const { t } = useTranslation();
  return (
    <Copy variant="heading" role="heading" style={styles.heading}>
      {t(`tasks.groups.${group}`)}
    </Copy>
  );
}

function drawLine({ item }: { item: Line }): ReactElement {
  return typeof item === 'string' ? <GroupHeading group={item} /> : <TaskCard task={item} />;
}

export function TaskList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useTasks();
  const now = useMinute();
  const lines = useMemo(() => {
    const groups = groupTasks(tasks, now);
    return TASK_GROUPS.flatMap((group): Line[] =>
      groups[group].length > 0 ? [group, ...groups[group]] : [],
    );
  }, [tasks, now]);

  return (
    <>
      {lines.length > 0 ? (
        <FlashList
          data={lines}
          renderItem={drawLine}
          keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
          getItemType={(line) => typeof line}
          maintainVisibleContentPosition={NO_ANCHOR}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
          <FirstSyncGate>
            <BlankSlate
              glyph="checkbox-outline"
              title={t('tasks.none')}
              body={t('tasks.noneBody')}
            />
          </FirstSyncGate>
        </ScrollView>
      )}
      <ActionButton
        glyph="add"
        label={t('tasks.add')}
        onPress={() => navigation.navigate('TaskEditor')}
        style={styles.add}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.side },
  empty: { flexGrow: 1 },
  heading: { paddingVertical: space.small },
  add: { marginHorizontal: space.side, marginVertical: space.medium },
});
