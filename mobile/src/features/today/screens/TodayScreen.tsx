import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';
import { useHomeActions } from '@/components/layout/useHomeActions';
import { TodaysAssessmentCard } from '@/features/assessments';
import { TodaysCare } from '@/features/care';
import { SignReachedCard } from '@/features/decisions';
import { DoubleDoseNotices, OtherPetsDueDoses } from '@/features/doses';
import { RememberedToday } from '@/features/life';
import { NoPetsYet, PetSwitch, useChosenPet } from '@/features/pets';
import { PinnedCard } from '@/features/plan';
import { DueReminders } from '@/features/reminders';
import { SyncCallout } from '@/features/syncStatus';
import { ComingUpCard } from '@/features/tasks';

import { HistoryShortcuts } from '../components/HistoryShortcuts';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const [pet, choosePet] = useChosenPet();

  return (
    <Page home title={t('tabs.Today')} actions={useHomeActions()}>
      <SyncCallout />
      {pet ? <PetSwitch large pet={pet} onChoose={choosePet} /> : <NoPetsYet />}
      <DoubleDoseNotices />
      <DueReminders />
      <OtherPetsDueDoses />
      {pet?.status === 'remembered' && <RememberedToday pet={pet} />}
      {pet?.status === 'living' && (
        <>
          <SignReachedCard pet={pet} />
          <TodaysAssessmentCard pet={pet} />
          <HistoryShortcuts petId={pet.id} />
          <TodaysCare pet={pet} />
        </>
      )}
      <ComingUpCard />
      <PinnedCard />
    </Page>
  );
}
