import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useMemberStore } from '@/services/store';
import { selectRecord, useSync } from '@/sync';

import type { SavedTask } from './useTasks';

type TaskActions = {
  setDone: (task: SavedTask, done: boolean) => Promise<void>;
  remove: (task: SavedTask) => Promise<void>;
};

/** Finishing and deleting, each with a way back. */
export function useTaskActions(): TaskActions {
  const { t } = useTranslation();
  const store = useMemberStore();
  const sync = useSync();
  const toast = useToast();
  const offerUndo = (message: string, onPress: () => unknown): void =>
    toast(message, { label: t('common.undo'), onPress });

  async function setDone(task: SavedTask, done: boolean): Promise<void> {
    const latest = selectRecord(store.getState(), 'task', task);
    if (!latest) return;
    await sync.save('task', { ...latest, done });
    if (done) offerUndo(t('tasks.finished'), () => setDone(task, false));
  }

  return {
    setDone,
    async remove(task) {
      await sync.remove('task', task);
      offerUndo(t('tasks.deleted'), () => sync.save('task', task));
    },
  };
}
