import type { Day } from '@sunpatch/rules/days';
import type { ReactNode } from 'react';

import { Inline, Stack } from '@/components/layout/Stack';

/** Seven even columns. */
export function WeekRow({
  days,
  children,
}: {
  days: Day[];
  children: (day: Day) => ReactNode;
}): ReactNode {
  return (
    <Inline gap="tight">
      {days.map((day) => (
        <Stack key={day} fill>
          {children(day)}
        </Stack>
      ))}
    </Inline>
  );
}
