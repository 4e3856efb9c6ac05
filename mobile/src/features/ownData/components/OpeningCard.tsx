import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import type { GlyphName } from '@/components/common/Glyph';
import { Inline } from '@/components/layout/Stack';
import { glyphSize } from '@/constants/measures';
import { tones } from '@/constants/palette';
import type { Tone } from '@/constants/palette';

type Props = { tone: Tone; glyph: GlyphName; title: string; body: string };

export function OpeningCard({ tone, glyph, title, body }: Props): ReactNode {
  return (
    <Card tone={tone}>
      <Inline>
        <Glyph name={glyph} size={glyphSize.large} color={tones[tone].ink} />
        <Copy variant="heading" role="heading">
          {title}
        </Copy>
      </Inline>
      <Copy>{body}</Copy>
    </Card>
  );
}
