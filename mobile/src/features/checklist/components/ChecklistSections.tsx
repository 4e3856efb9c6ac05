import type { PetStanding } from '@sunpatch/rules/pets/pet';
import type { ReactNode } from 'react';

import { Stack } from '@/components/layout/Stack';
import { GuidanceWait } from '@/features/guidance';

import { useChecklist } from '../hooks/useChecklist';
import { SectionFold } from './SectionFold';

export function ChecklistSections({ pet }: { pet: PetStanding }): ReactNode {
  const sections = useChecklist(pet);
  if (!sections) return <GuidanceWait />;
  return (
    <Stack gap="medium">
      {sections.map((section) => (
        <SectionFold key={section.id} section={section} />
      ))}
    </Stack>
  );
}
