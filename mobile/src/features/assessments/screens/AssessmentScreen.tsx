import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { Waiting } from '@/components/common/Waiting';
import { Page } from '@/components/layout/Page';
import { PetGone, usePet } from '@/features/pets';
import { useRecord } from '@/sync';
import type { StackProps } from '@/types/routes';

import { AssessmentForm } from '../components/AssessmentForm';
import { DayDetail } from '../components/DayDetail';

export function AssessmentScreen({ route }: StackProps<'Assessment'>): ReactNode {
  const { t } = useTranslation();
  const { petId, day } = route.params;
  const pet = usePet(petId);
  const { record, ready } = useRecord('assessment', { petId, day });

  if (!pet) return <PetGone />;
  if (!ready) return <Waiting />;
  if (pet.status === 'living')
    return <AssessmentForm key={petId + day} pet={pet} day={day} initialEntry={record} />;
  return (
    <Page title={t('assessment.title', { name: pet.name })}>
      <Callout
        tone="remembered"
        glyph="leaf"
        message={t('assessment.closed', { name: pet.name })}
      />
      <DayDetail pet={pet} day={day} />
    </Page>
  );
}
