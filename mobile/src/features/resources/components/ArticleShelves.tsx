import { useNavigation } from '@react-navigation/native';
import type { ResourceCategory } from '@sunpatch/rules/plan/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Disc } from '@/components/common/Disc';
import { ListRow } from '@/components/common/ListRow';
import { GuidanceWait } from '@/features/guidance';

import { CATEGORY_LOOKS } from '../categoryLooks';
import { useArticles } from '../hooks/useArticles';

export function ArticleShelves({ memorialFirst }: { memorialFirst: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const articles = useArticles();
  if (!articles) return <GuidanceWait />;

  const order: ResourceCategory[] = memorialFirst ? ['memorial', 'care'] : ['care', 'memorial'];
  return order.map((category) => (
    <Card key={category} title={t(`resources.shelves.${category}`)}>
      {articles
        .filter((article) => article.category === category)
        .map(({ id, title, summary }) => (
          <ListRow
            key={id}
            leading={<Disc {...CATEGORY_LOOKS[category]} />}
            title={title}
            detail={summary}
            onPress={() => navigation.navigate('Article', { id })}
          />
        ))}
    </Card>
  ));
}
