import type { ReactNode } from 'react';

import { TickBox } from '@/components/common/TickBox';
import { useSync } from '@/sync';

import type { ChecklistEntry } from '../hooks/useChecklist';

export function EntryTick({ entry, label }: { entry: ChecklistEntry; label: string }): ReactNode {
  const sync = useSync();
  const { petId, id: itemId, progress } = entry;
  return (
    <TickBox
      label={label}
      ticked={progress?.done ?? false}
      onChange={(done) => sync.save('checklistProgress', { ...progress, petId, itemId, done })}
    />
  );
}
