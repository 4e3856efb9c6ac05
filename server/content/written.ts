import type { ChecklistItem } from '@sunpatch/rules/plan/checklist';
import type { Resource } from '@sunpatch/rules/plan/resources';

// Ticks, notes and pins hang on the ids. Reword freely, and never change or reuse an id.

export type WrittenItem = Omit<ChecklistItem, 'section' | 'order'>;

export type WrittenArticle = Omit<Resource, 'category' | 'order'>;
