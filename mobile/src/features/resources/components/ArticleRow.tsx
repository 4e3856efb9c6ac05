import { StackActions, useNavigation } from '@react-navigation/native';
import { readingMinutes } from '@sunpatch/rules/plan/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';

import { useArticles } from '../hooks/useArticles';

/** Opens one article. It shows nothing on a device that doesn't have it. */
export function ArticleRow({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const article = useArticles()?.find((each) => each.id === id);
  if (!article) return null;
  return (
    <ListRow
      glyph="book-outline"
      title={article.title}
      detail={t('resources.readingTime', { count: readingMinutes(article.body) })}
      onPress={() => navigation.dispatch(StackActions.push('Article', { id }))}
    />
  );
}
