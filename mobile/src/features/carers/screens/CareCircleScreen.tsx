import { useNavigation } from '@react-navigation/native';
import { MOST_CARERS } from '@sunpatch/rules/circle/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { BlankSlate } from '@/components/common/BlankSlate';
import { Callout } from '@/components/common/Callout';
import { Page } from '@/components/layout/Page';
import { useOthersInCircle } from '@/features/circle';
import { PetGone, usePet } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { ConnectionCallout } from '@/features/remote';
import { SuspendedCallout } from '@/features/safety';
import type { StackProps } from '@/types/routes';

import { InviteButton } from '../components/InviteButton';
import { OpenCodes } from '../components/OpenCodes';
import { PeopleCard } from '../components/PeopleCard';
import { useCircleChanges } from '../hooks/useCircleChanges';
import { invitesApi } from '../services/invitesApi';

function CirclePage({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: petId, name, isOwn } = pet;
  const isLiving = pet.status === 'living';
  const others = useOthersInCircle(petId);
  const { leave } = useCircleChanges(pet);
  const { data, error, refetch } = invitesApi.useOpenInvitesQuery(
    { petId, carerCount: others.length },
    { skip: !isOwn || pet.rev === 0, refetchOnMountOrArgChange: true },
  );
  const invites = (isOwn && data?.items) || [];

  return (
    <Page
      title={t('circle.title')}
      footer={
        isOwn && <InviteButton pet={pet} isFull={others.length + invites.length >= MOST_CARERS} />
      }
    >
      <ConnectionCallout error={error} onRetry={refetch} offlineMessage={t('circle.offline')} />
      <SuspendedCallout />
      {others.length > 0 ? (
        <PeopleCard pet={pet} others={others} />
      ) : (
        <BlankSlate
          glyph="people-outline"
          title={t(isLiving ? 'circle.aloneTitle' : 'remembered.circleTitle', { name })}
          body={t(isLiving ? 'circle.aloneBody' : 'remembered.circleBody', { name })}
        />
      )}
      {invites.length > 0 && <OpenCodes petId={petId} invites={invites} />}
      <Callout
        tone="blue"
        glyph="lock-closed-outline"
        message={t('circle.whoDoesWhat', { name })}
      />
      {isOwn && others.length > 0 && (
        <ActionButton
          variant="link"
          label={t('circle.handOver', { name })}
          onPress={() => navigation.navigate('HandOver', { petId })}
        />
      )}
      {!isOwn && <ActionButton variant="dangerLink" label={t('circle.leave')} onPress={leave} />}
    </Page>
  );
}

export function CareCircleScreen({ route }: StackProps<'CareCircle'>): ReactNode {
  const pet = usePet(route.params.petId);
  return pet ? <CirclePage pet={pet} /> : <PetGone />;
}
