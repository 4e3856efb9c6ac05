import { useNavigation } from '@react-navigation/native';
import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';
import type { Resource } from '@sunpatch/rules/plan/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import type { HelpTopic } from '@/types/routes/plan';

import { ArticleRow } from './ArticleRow';

function getHelpTopic({ id, category }: Resource): HelpTopic {
  // The text of these two articles refers to the other category's phone numbers.
  if (id === ARTICLE_IDS.yourself) return 'grief';
  if (id === ARTICLE_IDS.diesAtHome) return 'pet';
  return category === 'care' ? 'pet' : 'grief';
}

export function ArticleLinks({ article }: { article: Resource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topic = getHelpTopic(article);

  return (
    <Card title={t('resources.more')}>
      {article.relatedId !== null && <ArticleRow id={article.relatedId} />}
      <ListRow
        glyph="call-outline"
        title={t(topic === 'pet' ? 'common.getHelp' : 'resources.talk')}
        detail={t(`resources.helpDetail.${topic}`)}
        onPress={() => navigation.navigate('Help', { topic })}
      />
    </Card>
  );
}
