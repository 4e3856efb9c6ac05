import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Waiting } from '@/components/common/Waiting';
import { Page } from '@/components/layout/Page';
import { PetGone, usePet } from '@/features/pets';
import { useRecords } from '@/sync';
import type { StackProps } from '@/types/routes';

import { MemoryForm } from '../components/MemoryForm';

export function MemoryEditorScreen({ route }: StackProps<'MemoryEditor'>): ReactNode {
  const { t } = useTranslation();
  const { petId, id } = route.params;
  const pet = usePet(petId);
  const { records, ready } = useRecords('memory', { petId });
  if (!pet) return <PetGone />;
  if (id && !ready) {
    return (
      <Page title={t('memories.edit')}>
        <Waiting />
      </Page>
    );
  }
  return <MemoryForm pet={pet} initialMemory={records.find((memory) => memory.id === id)} />;
}
