import { useNavigation } from '@react-navigation/native';
import { dueAtOf, dueFieldsOf, taskFormSchema } from '@sunpatch/rules/plan/taskForm';
import type { TaskFormValues } from '@sunpatch/rules/plan/taskForm';
import { useTranslation } from 'react-i18next';

import { useChosenPet, usePets } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { submitForm, useCheckedForm } from '@/hooks/useCheckedForm';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { useDevice } from '@/services/device/DeviceServices';
import { useDraft } from '@/services/storage/useDraft';
import type { Draft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';

import { calendarFileOf } from '../services/calendarFile';
import type { SavedTask } from './useTasks';

type TaskForm = {
  form: CheckedForm<TaskFormValues>;
  draft: Draft;
  livingPets: HeldPet[];
  saveAndClose: (values: TaskFormValues) => Promise<void>;
  saveToCalendar: () => Promise<void>;
  closeEditor: () => void;
};

export function useTaskForm(id: string, task: SavedTask | undefined): TaskForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useDevice();
  const sync = useSync();
  const [selectedPet] = useChosenPet();
  const livingPets = usePets().filter(({ status }) => status === 'living');
  const findLivingPet = (petId?: string | null): HeldPet | undefined =>
    livingPets.find((pet) => pet.id === petId);

  const { title, petId, dueAt, remind, done } = task ?? {
    title: '',
    petId: findLivingPet(selectedPet?.id)?.id ?? null,
    dueAt: null,
    remind: false,
    done: false,
  };
  const form = useCheckedForm(taskFormSchema, { title, petId, remind, ...dueFieldsOf(dueAt) });
  const draft = useDraft(form, `task/${task ? id : 'new'}`);

  const saveTask = (values: TaskFormValues): Promise<void> =>
    sync.save('task', {
      ...values,
      id,
      done,
      // A restored draft can hold the `petId` of a pet that is now remembered or deleted.
      petId: findLivingPet(values.petId)?.id,
      dueAt: dueAtOf(values, dueAt),
    });

  function closeEditor(): void {
    draft.forget();
    navigation.goBack();
  }

  return {
    form,
    draft,
    livingPets,
    closeEditor,
    saveAndClose: (values) => saveTask(values).then(closeEditor),
    saveToCalendar: () =>
      submitForm(form, async (values) => {
        await saveTask(values);
        // If sharing fails, a remaining draft would be restored as a duplicate task.
        draft.forget();
        const name = findLivingPet(values.petId)?.name;
        const event = { id, title: values.title, dueAt: dueAtOf(values, dueAt)! };
        await files.shareText(calendarFileOf(event, name && t('checklist.forPet', { name })));
        closeEditor();
      }),
  };
}
