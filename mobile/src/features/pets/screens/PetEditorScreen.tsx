import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { Page } from '@/components/layout/Page';
import type { StackProps } from '@/types/routes';

import { PetForm } from '../components/PetForm';
import { PetGone } from '../components/PetGone';
import { usePet } from '../hooks/usePets';

export function PetEditorScreen({ route: { params } }: StackProps<'PetEditor'>): ReactNode {
  const { t } = useTranslation();
  const pet = usePet(params?.petId);
  if (!params?.petId) return <PetForm isInitiallyRemembered={params?.remembered} />;
  if (!pet) return <PetGone />;
  if (pet.isOwn) return <PetForm pet={pet} />;
  return (
    <Page title={pet.name}>
      <Callout message={t('pets.ownerOnly', { name: pet.name })} />
    </Page>
  );
}
