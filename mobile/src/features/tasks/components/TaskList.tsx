import { useNavigation } from '@react-navigation/native';
import { groupTasks, TASK_GROUPS } from '@sunpatch/rules/plan/tasks';
import type { TaskGroup } from '@sunpatch/rules/plan/tasks';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { BlankSlate } from '@/components/common/BlankSlate';
import { Copy } from '@/components/common/Copy';
import { VirtualList } from '@/components/layout/VirtualList';
import { space } from '@/constants/measures';
import { FirstSyncGate } from '@/features/syncStatus';
import { useMinute } from '@/hooks/useClock';

import { useTasks } from '../hooks/useTasks';
import type { SavedTask } from '../hooks/useTasks';
import { TaskCard } from './TaskRows';

type ListItem = TaskGroup | SavedTask;

function GroupHeading({ group }: { group: TaskGroup }): ReactNode {
  const { t } = useTranslation();
  return (
    <Copy variant="heading" role="heading" style={styles.heading}>
      {t(`tasks.groups.${group}`)}
    </Copy>
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return typeof item === 'string' ? <GroupHeading group={item} /> : <TaskCard task={item} />;
}

export function TaskList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useTasks();
  const now = useMinute();
  const items = useMemo(() => {
    const groups = groupTasks(tasks, now);
    return TASK_GROUPS.flatMap((group): ListItem[] =>
      groups[group].length > 0 ? [group, ...groups[group]] : [],
    );
  }, [tasks, now]);

  const addAction = { label: t('tasks.add'), onPress: () => navigation.navigate('TaskEditor') };
  if (items.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
        <FirstSyncGate>
          <BlankSlate
            glyph="checkbox-outline"
            title={t('tasks.none')}
            body={t('tasks.noneBody')}
            action={addAction}
          />
        </FirstSyncGate>
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={<ActionButton {...addAction} glyph="add" style={styles.addButton} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.side, paddingBottom: space.card },
  empty: { flexGrow: 1 },
  heading: { paddingVertical: space.small },
  addButton: { marginVertical: space.tight },
});
