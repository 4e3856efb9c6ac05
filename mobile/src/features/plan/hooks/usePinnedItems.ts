import { useNavigation } from '@react-navigation/native';
import { compareText } from '@sunpatch/rules/days';
import { checklistPlaceOf } from '@sunpatch/rules/plan/pins';
import type { PinTarget } from '@sunpatch/rules/plan/pins';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuidance } from '@/features/guidance';
import { useChosenPet, usePets } from '@/features/pets';
import { useTasks } from '@/features/tasks';
import { useDueWords } from '@/hooks/useDueWords';
import { useRecords } from '@/sync';
import type { Saved } from '@/sync';

type Target = { title: string; facts?: (string | false | null)[]; open: () => void };

export type PinnedItem = Target & { pin: Saved<'pin'> };

function useTargets(postIds: string[]): Record<PinTarget, (id: string) => Target | undefined> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueWords = useDueWords();
  const { checklist, articles } = useGuidance();
  const posts: { id: string; title: string }[] = [];
  const pets = usePets();
  const [chosen] = useChosenPet();
  const tasks = useTasks();

  return {
    task(taskId) {
      const task = tasks.find(({ id }) => id === taskId);
      if (!task) return undefined;
      return {
        title: task.title,
        facts: [task.done ? t('tasks.groups.done') : task.dueAt && dueWords.full(task.dueAt)],
        open: () => navigation.navigate('TaskEditor', { taskId }),
      };
    },
    checklist_item(targetId) {
      const place = checklistPlaceOf(targetId);
      const pet = pets.find(({ id }) => id === place.petId);
      const item = checklist?.find(({ id }) => id === place.itemId);
      if (!pet || !item) return undefined;
      return {
        title: item.text,
        facts: [pet !== chosen && pet.name, t(`checklist.sections.${item.section}`)],
        open: () => navigation.navigate('ChecklistItem', place),
      };
    },
    resource(id) {
      const article = articles?.find((each) => each.id === id);
      return (
        article && { title: article.title, open: () => navigation.navigate('Article', { id }) }
      );
    },
    post(postId) {
      const post = posts.find(({ id }) => id === postId);
      return post && { title: post.title, open: () => navigation.navigate('Post', { postId }) };
    },
  };
}

/** Newest first, without those whose target is gone or hidden. */
export function usePinnedItems(): PinnedItem[] {
  const { records: pins } = useRecords('pin');
  const postIds = useMemo(
    () => pins.filter((pin) => pin.targetType === 'post').map((pin) => pin.targetId),
    [pins],
  );
  const targets = useTargets(postIds);

  return [...pins]
    .sort((a, b) => compareText(b.updatedAt, a.updatedAt) || compareText(a.targetId, b.targetId))
    .flatMap((pin) => {
      const target = targets[pin.targetType](pin.targetId);
      return target ? [{ ...target, pin }] : [];
    });
}
