import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';
import { PetGone, usePet } from '@/features/pets';
import { useRecords } from '@/sync';
import type { StackProps } from '@/types/routes';

import { MedicineForm } from '../components/MedicineForm';
import { mayEditMedicines, WhyClosed } from '../components/WhyClosed';

export function MedicineEditorScreen({ route }: StackProps<'MedicineEditor'>): ReactNode {
  const { t } = useTranslation();
  const { petId, medicineId } = route.params;
  const pet = usePet(petId);
  const medicine = useRecords('medicine', { petId }).records.find(({ id }) => id === medicineId);

  if (!pet) return <PetGone />;
  if (mayEditMedicines(pet)) return <MedicineForm pet={pet} medicine={medicine} />;
  return (
    <Page title={t('medicines.title')}>
      <WhyClosed pet={pet} />
    </Page>
  );
}
