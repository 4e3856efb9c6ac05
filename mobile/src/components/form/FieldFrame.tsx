import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { Copy } from '@/components/common/Copy';
import { Inline, Stack } from '@/components/layout/Stack';
import { palette } from '@/constants/palette';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export type FieldWords = { label: string; hint?: string; error?: string };

/** What ties a field to a form. */
export type Bound<Values extends FieldValues> = { control: Control<Values>; name: Path<Values> };

export function Problem({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Copy role="alert" variant="quiet" color={palette.danger}>
      {message}
    </Copy>
  );
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  aside,
  children,
}: PropsWithChildren<FieldWords & { aside?: ReactNode }>): ReactNode {
  return (
    <Stack>
      <Inline spread wrap>
        <Copy variant="label">{label}</Copy>
        {aside}
      </Inline>
      {children}
      <Problem message={error} />
      {hint !== undefined && <Copy variant="small">{hint}</Copy>}
    </Stack>
  );
}
