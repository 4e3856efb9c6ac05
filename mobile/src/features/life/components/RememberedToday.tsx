import { useNavigation } from '@react-navigation/native';
import { daysBetween, localDay } from '@sunpatch/rules/days';
import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import type { HeldPet } from '@/features/pets';
import { ArticleRow } from '@/features/resources';
import { useToday } from '@/hooks/useClock';

import { useHasCareHistory } from '../hooks/useHasCareHistory';
import { CareHistoryCard } from './CareHistoryCard';

// This many days after `passedOn`, a neutral title replaces the condolence.
const CONDOLENCE_PERIOD_DAYS = 90;

export function RememberedToday({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { id: petId, name } = pet;
  const hasCareHistory = useHasCareHistory(petId);
  const passedOn = pet.passedOn ?? today;
  const isRecent = daysBetween(passedOn, today) <= CONDOLENCE_PERIOD_DAYS;
  const wasAddedWhileLiving = passedOn >= localDay(new Date(pet.createdAt));

  return (
    <>
      <Card
        tone="remembered"
        title={t(isRecent ? 'remembered.condolenceTitle' : 'remembered.title', { name })}
      >
        <Copy>
          {t(isRecent && wasAddedWhileLiving ? 'remembered.remindersStopped' : 'remembered.body', {
            name,
          })}
        </Copy>
        <ActionButton
          variant="outline"
          label={t('remembered.openTribute', { name })}
          onPress={() => navigation.navigate('PetDetail', { petId, tab: 'tribute' })}
        />
      </Card>
      <Card title={t('remembered.supportTitle')}>
        <ArticleRow id={isRecent ? ARTICLE_IDS.firstFewDays : ARTICLE_IDS.writingATribute} />
        <ListRow
          glyph="people-outline"
          title={t('remembered.community')}
          detail={t('remembered.communityDetail')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Community', params: { type: 'memorial' } })
          }
        />
        <ListRow
          glyph="call-outline"
          title={t('remembered.supportLines')}
          detail={t('remembered.supportLinesDetail')}
          onPress={() => navigation.navigate('Help', { topic: 'grief' })}
        />
      </Card>
      {hasCareHistory && <CareHistoryCard petId={petId} />}
    </>
  );
}
