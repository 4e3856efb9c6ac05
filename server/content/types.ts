import type { ChecklistItem } from '@sunpatch/rules/plan/checklist';
import type { Resource } from '@sunpatch/rules/plan/resources';

// Checklist progress and pins reference `id`. Text may change; an `id` must never change or be reused.

export type ChecklistItemContent = Pick<ChecklistItem, 'id' | 'text' | 'why'> & {
  articleId?: string;
};

export type ArticleContent = Pick<Resource, 'id' | 'title' | 'summary' | 'body'> & {
  relatedId?: string;
};
