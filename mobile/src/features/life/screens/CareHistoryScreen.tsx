import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { Page } from '@/components/layout/Page';
import { CareShortcuts } from '@/features/care';
import { PetGone, useChosenPet, usePet } from '@/features/pets';
import type { StackProps } from '@/types/routes';

export function CareHistoryScreen({ route, navigation }: StackProps<'CareHistory'>): ReactNode {
  const { t } = useTranslation();
  const { petId } = route.params;
  const pet = usePet(petId);
  const [, choosePet] = useChosenPet();
  if (!pet) return <PetGone />;

  return (
    <Page title={t('remembered.history')}>
      <Card tone="remembered">
        <Copy>{t('remembered.historyBody', { name: pet.name })}</Copy>
      </Card>
      <Card>
        <ListRow
          glyph="calendar-outline"
          title={t('today.calendar')}
          onPress={() => {
            choosePet(petId);
            navigation.navigate('Calendar');
          }}
        />
        <ListRow
          glyph="analytics-outline"
          title={t('today.trends')}
          onPress={() => navigation.navigate('Trends', { petId })}
        />
        <ListRow
          glyph="document-text-outline"
          title={t('today.vetReport')}
          onPress={() => navigation.navigate('VetReport', { petId })}
        />
      </Card>
      <CareShortcuts petId={petId} />
    </Page>
  );
}
