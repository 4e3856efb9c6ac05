import type { Resource } from '@sunpatch/rules/plan/resources';

import { CARE_ARTICLES } from './care';
import { MEMORIAL_ARTICLES } from './memorial';

export const ARTICLES: Resource[] = [
  ...CARE_ARTICLES.map((article) => ({ ...article, category: 'care' as const })),
  ...MEMORIAL_ARTICLES.map((article) => ({ ...article, category: 'memorial' as const })),
].map((article, index) => ({
  relatedId: null,
  ...article,
  body: article.body.trim(),
  order: index + 1,
}));
