import { CHECKLIST_SECTIONS } from '@sunpatch/rules/plan/checklist';
import type { ChecklistItem, ChecklistSection } from '@sunpatch/rules/plan/checklist';

import type { ChecklistItemContent } from '../types';
import { aftercare } from './aftercare';
import { afterwards } from './afterwards';
import { suddenChange } from './suddenChange';
import { theDay } from './theDay';
import { timeTogether } from './timeTogether';
import { vet } from './vet';
import { whatMatters } from './whatMatters';

const ITEMS_BY_SECTION: Record<ChecklistSection, ChecklistItemContent[]> = {
  what_matters: whatMatters,
  vet,
  sudden_change: suddenChange,
  time_together: timeTogether,
  the_day: theDay,
  aftercare,
  afterwards,
};

export const CHECKLIST: ChecklistItem[] = CHECKLIST_SECTIONS.flatMap((section) =>
  ITEMS_BY_SECTION[section].map((item) => ({ articleId: null, ...item, section })),
).map((item, index) => ({ ...item, order: index + 1 }));
