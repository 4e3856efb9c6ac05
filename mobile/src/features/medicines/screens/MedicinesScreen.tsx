import { compareNames } from '@sunpatch/rules/care/medicines';
import { hasEnded } from '@sunpatch/rules/care/schedule';
import { placeOfZone } from '@sunpatch/rules/care/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { BlankSlate } from '@/components/common/BlankSlate';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { Page } from '@/components/layout/Page';
import { CutOffWarning } from '@/features/circle';
import { PetGone, usePet } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { DeliveryNotice } from '@/features/reminders';
import { useHomeClock } from '@/hooks/useHomeClock';
import { useMemberSelector } from '@/services/store';
import { selectStoredMonths, useRecords } from '@/sync';
import type { Saved } from '@/sync';
import type { StackProps } from '@/types/routes';

import { MedicineCard } from '../components/MedicineCard';
import { mayEditMedicines, WhyClosed } from '../components/WhyClosed';

function NoMedicines({ pet: { name, status, isOwn } }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const invitation = isOwn ? 'medicines.emptyBody' : 'medicines.emptyForCarer';
  return (
    <BlankSlate
      glyph="medkit-outline"
      title={t(status === 'living' ? 'medicines.emptyTitle' : 'medicines.noneRecorded')}
      body={t(status === 'living' ? invitation : 'assessment.closed', { name })}
    />
  );
}

export function MedicinesScreen({ route, navigation }: StackProps<'Medicines'>): ReactNode {
  const { t } = useTranslation();
  const { petId } = route.params;
  const pet = usePet(petId);
  const { today } = useHomeClock(pet?.timeZone);
  const medicines = [...useRecords('medicine', { petId }).records].sort(compareNames);
  const hasDoses = useMemberSelector(
    (state) => selectStoredMonths(state, 'dose', petId).length > 0,
  );
  if (!pet) return <PetGone />;

  const canEdit = mayEditMedicines(pet);
  const endedMedicines = medicines.filter(({ schedule }) => hasEnded(schedule, today));
  const activeMedicines = medicines.filter(({ schedule }) => !hasEnded(schedule, today));
  const hasReminders =
    pet.status === 'living' && activeMedicines.some(({ schedule }) => schedule.times.length > 0);
  const openEditor = (medicineId?: string): void =>
    navigation.navigate('MedicineEditor', { petId, medicineId });
  const renderCard = (medicine: Saved<'medicine'>): ReactNode => (
    <MedicineCard
      key={medicine.id}
      medicine={medicine}
      today={today}
      onPress={canEdit ? () => openEditor(medicine.id) : undefined}
    />
  );

  return (
    <Page
      title={t('medicines.title')}
      footer={
        canEdit && (
          <ActionButton glyph="add" label={t('medicines.add')} onPress={() => openEditor()} />
        )
      }
    >
      {medicines.length === 0 && <NoMedicines pet={pet} />}
      {medicines.length > 0 && (canEdit ? <CutOffWarning pet={pet} /> : <WhyClosed pet={pet} />)}
      {hasReminders && <DeliveryNotice />}
      {activeMedicines.map(renderCard)}
      {(medicines.length > 0 || hasDoses) && (
        <Card>
          <ListRow
            glyph="list-outline"
            title={t('doses.history')}
            onPress={() => navigation.navigate('DoseHistory', { petId })}
          />
          <ListRow
            glyph="globe-outline"
            title={t('medicines.zone')}
            detail={pet.timeZone ? placeOfZone(pet.timeZone) : t('medicines.zoneOfPhone')}
            onPress={canEdit ? () => navigation.navigate('HomeZone', { petId }) : undefined}
          />
        </Card>
      )}
      {endedMedicines.length > 0 && (
        <Copy variant="heading" role="heading">
          {t('medicines.ended')}
        </Copy>
      )}
      {endedMedicines.map(renderCard)}
    </Page>
  );
}
