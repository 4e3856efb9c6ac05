import type { Day } from '@sunpatch/rules/days';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Disc } from '@/components/common/Disc';
import { Glyph } from '@/components/common/Glyph';
import type { GlyphName } from '@/components/common/Glyph';
import { Inline, Stack } from '@/components/layout/Stack';
import { palette } from '@/constants/palette';
import type { Tone } from '@/constants/palette';
import { useFormats } from '@/hooks/useFormats';

export type DateCardProps = {
  title: string;
  date: Day;
  glyph: GlyphName;
  tone?: Tone;
  tags?: ReactNode;
  onPress?: () => void;
};

export function DateCard({ title, date, glyph, tone, tags, onPress }: DateCardProps): ReactNode {
  const formats = useFormats();
  return (
    <Card testID="date-card" tone={onPress ? 'plain' : 'outline'} onPress={onPress}>
      <Inline gap="medium">
        <Disc glyph={glyph} tone={tone} />
        <Stack gap="hair" fill>
          <Copy variant="strong">{title}</Copy>
          <Inline wrap>
            <Copy variant="small">{formats.day(date, 'full')}</Copy>
            {tags}
          </Inline>
        </Stack>
        {onPress && <Glyph name="chevron-forward" color={palette.quiet} />}
      </Inline>
    </Card>
  );
}
