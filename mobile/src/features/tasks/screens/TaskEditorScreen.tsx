import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Page } from '@/components/layout/Page';
import { useDevice } from '@/services/device/DeviceServices';
import type { StackProps } from '@/types/routes';

import { TaskEditor } from '../components/TaskEditor';
import { useTasks } from '../hooks/useTasks';

function ExistingTask({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const latest = useTasks().find((task) => task.id === id);
  // A delete on another device mustn't take away what is being typed here.
  const [asOpened] = useState(latest);
  const task = latest ?? asOpened;
  if (task) return <TaskEditor id={id} task={task} />;
  return (
    <Page title={t('tasks.edit')}>
      <BlankSlate glyph="checkbox-outline" title={t('plan.gone')} body={t('plan.goneBody')} />
    </Page>
  );
}

export function TaskEditorScreen({ route }: StackProps<'TaskEditor'>): ReactNode {
  const [freshId] = useState(useDevice().newId);
  const id = route.params?.taskId;
  // A tapped reminder can point an open editor at another task.
  return id ? <ExistingTask key={id} id={id} /> : <TaskEditor id={freshId} />;
}
