import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ChipField } from '@/components/form/ChipField';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { usePinAction } from '@/features/pins';
import { submitForm } from '@/hooks/useCheckedForm';

import { useTaskActions } from '../hooks/useTaskActions';
import { useTaskForm } from '../hooks/useTaskForm';
import type { SavedTask } from '../hooks/useTasks';
import { DueFieldset } from './DueFieldset';

export function TaskEditor({ id, task }: { id: string; task?: SavedTask }): ReactNode {
  const { t } = useTranslation();
  const pinAction = usePinAction('task', id);
  const { setDone, remove } = useTaskActions();
  const { form, draft, livingPets, saveAndClose, saveToCalendar, closeEditor } = useTaskForm(
    id,
    task,
  );
  const { control } = form;
  const hasDueDate = useWatch({ control, name: 'day' }) !== null;

  return (
    <Page
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      actions={task && [pinAction]}
      footer={<SubmitButton form={form} onSave={saveAndClose} />}
    >
      <DraftCallout draft={draft} />
      <TextField
        control={control}
        name="title"
        label={t('tasks.title')}
        placeholder={t('tasks.titleExample')}
        lines={2}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {livingPets.length > 0 && (
        <ChipField
          control={control}
          name="petId"
          label={t('tasks.pet')}
          options={[
            ...livingPets.map((pet) => ({ value: pet.id, label: pet.name })),
            { value: null, label: t('tasks.noPet') },
          ]}
        />
      )}
      <DueFieldset control={control} />
      {(task || hasDueDate) && (
        <Card>
          {task && (
            <ListRow
              glyph={task.done ? 'arrow-undo-outline' : 'checkmark'}
              title={t(task.done ? 'tasks.reopen' : 'tasks.finish')}
              trailing={null}
              onPress={() =>
                submitForm(form, (values) =>
                  saveAndClose(values).then(() => setDone(task, !task.done)),
                )
              }
            />
          )}
          {hasDueDate && (
            <ListRow
              glyph="calendar-outline"
              title={t('tasks.calendar')}
              detail={t('tasks.calendarDetail')}
              trailing={null}
              onPress={saveToCalendar}
            />
          )}
          {task && (
            <ListRow
              destructive
              glyph="trash-outline"
              title={t('tasks.delete')}
              trailing={null}
              onPress={() => remove(task).then(closeEditor)}
            />
          )}
        </Card>
      )}
    </Page>
  );
}
