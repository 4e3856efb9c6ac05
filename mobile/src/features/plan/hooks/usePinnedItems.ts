import { useNavigation } from '@react-navigation/native';
import { compareText } from '@sunpatch/rules/days';
import { checklistPlaceOf } from '@sunpatch/rules/plan/pins';
import type { PinTarget } from '@sunpatch/rules/plan/pins';
import { useTranslation } from 'react-i18next';

import { usePinnedPosts } from '@/features/community';
import { useGuidance } from '@/features/guidance';
import { useChosenPet, usePets } from '@/features/pets';
import { useTasks } from '@/features/tasks';
import { useDueWords } from '@/hooks/useDueWords';
import { useRecords } from '@/sync';
import type { Saved } from '@/sync';

type ResolvedTarget = { title: string; details?: (string | false | null)[]; onPress: () => void };

/** Returns undefined when `targetId` is deleted, hidden or not on this device. */
type TargetResolver = (targetId: string) => ResolvedTarget | undefined;

export type PinnedItem = ResolvedTarget & { pin: Saved<'pin'> };

function useTargetResolvers(postIds: string[]): Record<PinTarget, TargetResolver> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueWords = useDueWords();
  const { checklist, articles } = useGuidance();
  const posts = usePinnedPosts(postIds);
  const pets = usePets();
  const [selectedPet] = useChosenPet();
  const tasks = useTasks();

  const resolveTask: TargetResolver = (taskId) => {
    const task = tasks.find(({ id }) => id === taskId);
    if (!task) return undefined;
    return {
      title: task.title,
      details: [task.done ? t('tasks.groups.done') : task.dueAt && dueWords.full(task.dueAt)],
      onPress: () => navigation.navigate('TaskEditor', { taskId }),
    };
  };

  const resolveChecklistItem: TargetResolver = (targetId) => {
    const { petId, itemId } = checklistPlaceOf(targetId);
    const pet = pets.find(({ id }) => id === petId);
    const item = checklist?.find(({ id }) => id === itemId);
    if (!pet || !item) return undefined;
    return {
      title: item.text,
      details: [pet !== selectedPet && pet.name, t(`checklist.sections.${item.section}`)],
      onPress: () => navigation.navigate('ChecklistItem', { petId, itemId }),
    };
  };

  const resolveArticle: TargetResolver = (articleId) => {
    const article = articles?.find(({ id }) => id === articleId);
    if (!article) return undefined;
    return {
      title: article.title,
      onPress: () => navigation.navigate('Article', { id: articleId }),
    };
  };

  const resolvePost: TargetResolver = (postId) => {
    const post = posts.find(({ id }) => id === postId);
    if (!post) return undefined;
    return { title: post.title, onPress: () => navigation.navigate('Post', { postId }) };
  };

  return {
    task: resolveTask,
    checklist_item: resolveChecklistItem,
    resource: resolveArticle,
    post: resolvePost,
  };
}

/** Returns the pins whose target resolves, newest first. */
export function usePinnedItems(): PinnedItem[] {
  const { records: pins } = useRecords('pin');
  const postIds = pins.filter((pin) => pin.targetType === 'post').map((pin) => pin.targetId);
  const resolvers = useTargetResolvers(postIds);

  return [...pins]
    .sort((a, b) => compareText(b.updatedAt, a.updatedAt) || compareText(a.targetId, b.targetId))
    .flatMap((pin) => {
      const target = resolvers[pin.targetType](pin.targetId);
      return target ? [{ ...target, pin }] : [];
    });
}
