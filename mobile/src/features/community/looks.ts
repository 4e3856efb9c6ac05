import type { PostType, Reaction } from '@sunpatch/rules/community/posts';

import type { GlyphName } from '@/components/common/Glyph';
import type { Tone } from '@/constants/palette';

export const TYPE_LOOKS: Record<PostType, { tone: Tone; glyph: GlyphName }> = {
  experience: { tone: 'monitor', glyph: 'book-outline' },
  helping: { tone: 'good', glyph: 'sunny-outline' },
  expert_tip: { tone: 'blue', glyph: 'ribbon-outline' },
  memorial: { tone: 'remembered', glyph: 'leaf-outline' },
};

const REACTION_GLYPHS = { thank_you: 'heart', me_too: 'hand-left' } as const;

export function reactionGlyph(kind: Reaction, isOwn: boolean): GlyphName {
  return isOwn ? REACTION_GLYPHS[kind] : `${REACTION_GLYPHS[kind]}-outline`;
}
