import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Page } from '@/components/layout/Page';
import { GuidanceWait, useGuidance } from '@/features/guidance';
import { PetGone, usePet } from '@/features/pets';
import { useRecord } from '@/sync';
import type { StackProps } from '@/types/routes';

import { NoteEditor } from '../components/NoteEditor';

export function ChecklistItemScreen({ route }: StackProps<'ChecklistItem'>): ReactNode {
  const { t } = useTranslation();
  const { petId, itemId } = route.params;
  const pet = usePet(petId);
  const { checklist } = useGuidance();
  const { record: progress } = useRecord('checklistProgress', { petId, itemId });
  if (!pet) return <PetGone />;

  const title = t('checklist.forPet', { name: pet.name });
  const item = checklist?.find(({ id }) => id === itemId);
  if (item) return <NoteEditor title={title} entry={{ ...item, petId, progress }} />;
  return (
    <Page title={title}>
      {checklist ? (
        <BlankSlate glyph="list-outline" title={t('plan.gone')} body={t('plan.goneBody')} />
      ) : (
        <GuidanceWait />
      )}
    </Page>
  );
}
