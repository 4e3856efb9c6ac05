import { checklistPinId } from '@sunpatch/rules/plan/pins';
import type { ChecklistPlace } from '@sunpatch/rules/plan/pins';

export function getNoteDraftName(progressKey: ChecklistPlace): string {
  return `checklist/${checklistPinId(progressKey)}`;
}
