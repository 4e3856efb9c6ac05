import { useNavigation } from '@react-navigation/native';
import { isOverdue, nextDue } from '@sunpatch/rules/plan/tasks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { useChosenPet } from '@/features/pets';
import { useMinute } from '@/hooks/useClock';

import { useTasks } from '../hooks/useTasks';
import { BriefTaskRow } from './TaskRows';

export function ComingUpCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pet] = useChosenPet();
  const now = useMinute();
  const tasks = useTasks();
  const next = nextDue(tasks);
  if (next.length === 0 && pet?.status !== 'living') return null;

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
        {next.length === 0 && <Copy variant="quiet">{t('tasks.nothingDue')}</Copy>}
        {next.map((task) => (
          <BriefTaskRow key={task.id} task={task} overdue={isOverdue(task, now)} />
        ))}
      </View>
    </Card>
  );
}
