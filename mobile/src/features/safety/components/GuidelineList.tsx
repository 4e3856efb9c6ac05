import {
  GUIDELINES,
  GUIDELINES_INTRO,
  GUIDELINES_OUTRO,
} from '@sunpatch/rules/community/guidelines';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import type { GlyphName } from '@/components/common/Glyph';
import { ListRow } from '@/components/common/ListRow';

const GLYPHS: Record<(typeof GUIDELINES)[number]['id'], GlyphName> = {
  shaming: 'heart-outline',
  medicines: 'medkit-outline',
  euthanasia_instructions: 'home-outline',
  fundraising: 'wallet-outline',
};

export function GuidelineList(): ReactNode {
  return (
    <>
      <Copy variant="reading">{GUIDELINES_INTRO}</Copy>
      <Card>
        {GUIDELINES.map(({ id, title, body }) => (
          <ListRow key={id} glyph={GLYPHS[id]} title={title} detail={body} />
        ))}
      </Card>
      <Copy variant="quiet">{GUIDELINES_OUTRO}</Copy>
    </>
  );
}
