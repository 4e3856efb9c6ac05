import { useNavigation } from '@react-navigation/native';
import type { Reminder, ReminderKind } from '@sunpatch/rules/plan/reminder';

import { useChosenPet } from '@/features/pets';

export function linkOf({ kind, id, petId }: Reminder): string {
  return `${kind}/${kind === 'task' ? id : (petId ?? '')}`;
}

/** Opens what a reminder is about. */
export function useOpenLink(): (link: string) => void {
  const navigation = useNavigation();
  const [, choosePet] = useChosenPet();

  return (link) => {
    const [kind, id] = link.split('/') as [ReminderKind, string];
    switch (kind) {
      case 'task':
        return navigation.navigate('TaskEditor', { taskId: id });
      case 'milestone':
      case 'remembered_date':
        return navigation.navigate('PetDetail', { petId: id, tab: 'dates' });
      case 'passing':
      case 'birthday':
        return navigation.navigate('PetDetail', { petId: id, tab: 'tribute' });
      default:
        if (id) choosePet(id);
        return navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  };
}
