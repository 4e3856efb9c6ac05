import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { BlankSlate } from '@/components/common/BlankSlate';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Page } from '@/components/layout/Page';
import { usePets } from '@/features/pets';
import { PagedList, useItems } from '@/features/remote';
import { SuspendedCallout } from '@/features/safety';
import { useSavedCopy } from '@/services/api/useSavedCopy';
import { useProfile } from '@/services/session/hooks';

import { GrievingStageCard } from '../components/GrievingStageCard';
import { MatchCard } from '../components/MatchCard';
import { OptInSheet } from '../components/OptInSheet';
import { SituationRow } from '../components/SituationRow';
import { discoverApi } from '../services/discoverApi';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const { stage, conditions, discoverable, suspended } = useProfile();
  const query = discoverApi.useMatchesInfiniteQuery({ stage, conditions });
  const saved = useSavedCopy('discover/closest', query.data?.pages[0]?.items);
  const matches = useItems(query.data) ?? saved;
  const [isOptInSheetOpen, setIsOptInSheetOpen] = useState(false);
  const pets = usePets();
  const areAllPetsRemembered =
    pets.length > 0 && pets.every(({ status }) => status === 'remembered');
  const isStageOutdated =
    areAllPetsRemembered && (stage === 'senior_care' || stage === 'end_of_life');

  return (
    <Page scrolls={false} title={t('discover.title')}>
      <PagedList
        query={query}
        items={matches}
        renderItem={({ item }) => <MatchCard match={item} />}
        header={
          <>
            <SuspendedCallout />
            {isStageOutdated && !suspended && <GrievingStageCard />}
            {!discoverable && !isStageOutdated && !suspended && (
              <Card tone="blue" title={t('discover.inviteTitle')}>
                <Copy variant="quiet">{t('discover.inviteBody')}</Copy>
                <ActionButton
                  small
                  label={t('discover.inviteAction')}
                  onPress={() => setIsOptInSheetOpen(true)}
                />
              </Card>
            )}
            <SituationRow title={t('discover.matchingOn')} />
          </>
        }
        empty={
          <BlankSlate
            glyph="people-outline"
            title={t('discover.noneTitle')}
            body={t('discover.noneBody')}
          />
        }
      />
      {isOptInSheetOpen && <OptInSheet onClose={() => setIsOptInSheetOpen(false)} />}
    </Page>
  );
}
