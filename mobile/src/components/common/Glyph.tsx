import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { glyphSize } from '@/constants/measures';
import { palette } from '@/constants/palette';

export type GlyphName = keyof typeof Ionicons.glyphMap;

type Props = { name: GlyphName; size?: number; color?: string };

/** An icon. It is decoration: the words beside it, or its button's label, carry the meaning. */
export function Glyph({ name, size = glyphSize.medium, color = palette.text }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
