import type { ReactNode } from 'react';

import { PetGone, usePet } from '@/features/pets';
import { useRecords } from '@/sync';
import type { StackProps } from '@/types/routes';

import { MilestoneForm } from '../components/MilestoneForm';

export function MilestoneEditorScreen({ route }: StackProps<'MilestoneEditor'>): ReactNode {
  const { petId, id } = route.params;
  const pet = usePet(petId);
  const { records } = useRecords('milestone', { petId });
  if (!pet) return <PetGone />;
  return <MilestoneForm pet={pet} initialMilestone={records.find((record) => record.id === id)} />;
}
