import type { Pet } from '@sunpatch/rules/pets/pet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/common/Tag';

const LOOKS = {
  living: { tone: 'blue', glyph: 'sunny' },
  remembered: { tone: 'remembered', glyph: 'leaf' },
} as const;

export function PetStatusTag({ status }: Pick<Pet, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Tag {...LOOKS[status]} label={t(`pets.${status}`)} />;
}
