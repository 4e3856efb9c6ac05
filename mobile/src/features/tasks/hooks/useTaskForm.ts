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
  save: (values: TaskFormValues) => Promise<void>;
  saveToCalendar: () => Promise<void>;
  close: () => void;
};

export function useTaskForm(id: string, task: SavedTask | undefined): TaskForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useDevice();
  const sync = useSync();
  const [chosen] = useChosenPet();
  const livingPets = usePets().filter(({ status }) => status === 'living');
  const livingPet = (petId?: string | null): HeldPet | undefined =>
    livingPets.find((pet) => pet.id === petId);

  const { title, petId, dueAt, remind, done } = task ?? {
    title: '',
    petId: livingPet(chosen?.id)?.id ?? null,
    dueAt: null,
    remind: false,
    done: false,
  };
  const form = useCheckedForm(taskFormSchema, { title, petId, remind, ...dueFieldsOf(dueAt) });
  const draft = useDraft(form, `task/${task ? id : 'new'}`);

  const store = (values: TaskFormValues): Promise<void> =>
    sync.save('task', {
      ...values,
      id,
      done,
      // A draft can outlast its pet, and the form then shows none chosen.
      petId: livingPet(values.petId)?.id,
      dueAt: dueAtOf(values, dueAt),
    });

  function close(): void {
    draft.forget();
    navigation.goBack();
  }

  return {
    form,
    draft,
    livingPets,
    close,
    save: (values) => store(values).then(close),
    saveToCalendar: () =>
      submitForm(form, async (values) => {
        await store(values);
        const name = livingPet(values.petId)?.name;
        const event = { id, title: values.title, dueAt: dueAtOf(values, dueAt)! };
        await files.shareText(calendarFileOf(event, name && t('checklist.forPet', { name })));
        close();
      }),
  };
}
