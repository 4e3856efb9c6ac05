import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { Page } from '@/components/layout/Page';
import { useOthersInCircle } from '@/features/circle';
import { InitialDisc } from '@/features/members';
import { PetGone, usePet } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { ConnectionCallout } from '@/features/remote';
import type { StackProps } from '@/types/routes';

import { useCircleChanges } from '../hooks/useCircleChanges';

function Successors({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const carers = useOthersInCircle(pet.id);
  const { handOver } = useCircleChanges(pet);

  if (!pet.isOwn || carers.length === 0) {
    return (
      <BlankSlate
        glyph="people-outline"
        title={t('circle.nobodyTitle')}
        body={t('circle.nobodyBody')}
      />
    );
  }
  return (
    <>
      <ConnectionCallout offlineMessage={t('circle.offline')} />
      <Copy>{t('circle.handOverBody', { name: pet.name })}</Copy>
      <Card tone="outline" title={t('circle.handOverWho', { name: pet.name })}>
        {carers.map((carer) => (
          <ListRow
            key={carer.memberId}
            leading={<InitialDisc member={{ id: carer.memberId, displayName: carer.name }} />}
            title={carer.name}
            onPress={() => handOver(carer)}
          />
        ))}
      </Card>
    </>
  );
}

export function HandOverScreen({ route }: StackProps<'HandOver'>): ReactNode {
  const { t } = useTranslation();
  const pet = usePet(route.params.petId);
  if (!pet) return <PetGone />;
  return (
    <Page title={t('circle.handOverTitle')}>
      <Successors pet={pet} />
    </Page>
  );
}
