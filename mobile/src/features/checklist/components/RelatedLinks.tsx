import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { usePet } from '@/features/pets';
import { ArticleRow } from '@/features/resources';

import type { ChecklistEntry } from '../hooks/useChecklist';

const SCREEN_LINKS = [
  { itemId: 'out-of-hours-number', route: 'VetNumbers', glyph: 'call-outline' },
  { itemId: 'share-report', route: 'VetReport', glyph: 'document-text-outline' },
  { itemId: 'favourite-things', route: 'WhatMatters', glyph: 'compass-outline' },
] as const;

/** Links to the article related to `entry` and, for a living pet, to the related screen. */
export function RelatedLinks({ entry }: { entry: ChecklistEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, petId, articleId } = entry;
  const isLiving = usePet(petId)?.status === 'living';
  const screenLink = isLiving ? SCREEN_LINKS.find(({ itemId }) => itemId === id) : undefined;
  if (!screenLink && !articleId) return null;

  return (
    <Card title={t('resources.more')}>
      {screenLink && (
        <ListRow
          glyph={screenLink.glyph}
          title={t(`checklist.screenLinks.${screenLink.route}`)}
          onPress={() => navigation.navigate(screenLink.route, { petId })}
        />
      )}
      {articleId !== null && <ArticleRow id={articleId} />}
    </Card>
  );
}
