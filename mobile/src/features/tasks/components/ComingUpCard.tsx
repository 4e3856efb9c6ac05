import { useNavigation } from '@react-navigation/native';
import { isOverdue, nextDue } from '@sunpatch/rules/plan/tasks';
import type { Task } from '@sunpatch/rules/plan/tasks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { useChosenPet } from '@/features/pets';
import { DeliveryNotice, useDelivery } from '@/features/reminders';
import { useMinute } from '@/hooks/useClock';

import { useTasks } from '../hooks/useTasks';
import { BriefTaskRow } from './TaskRows';

export function ComingUpCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pet] = useChosenPet();
  const now = useMinute();
  const { permission } = useDelivery();
  const tasks = useTasks();
  const nextTasks = nextDue(tasks);
  if (nextTasks.length === 0 && pet?.status !== 'living') return null;

  // A reminder synced from another device has not triggered the permission prompt on this one.
  const hasFutureReminder = (task: Task): boolean =>
    task.remind && !task.done && task.dueAt !== null && !isOverdue(task, now);
  const action = tasks.some(({ done }) => !done)
    ? {
        label: t('common.seeAll'),
        'aria-label': t('tasks.seeAll'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Plan', params: { section: 'tasks' } }),
      }
    : { label: t('tasks.add'), onPress: () => navigation.navigate('TaskEditor') };

  return (
    <Card title={t('tasks.comingUp')} action={action} testID="coming-up">
      <View>
        {nextTasks.length === 0 && <Copy variant="quiet">{t('tasks.nothingDue')}</Copy>}
        {nextTasks.map((task) => (
          <BriefTaskRow key={task.id} task={task} overdue={isOverdue(task, now)} />
        ))}
      </View>
      {permission === 'unasked' && tasks.some(hasFutureReminder) && <DeliveryNotice />}
    </Card>
  );
}
