import type { Spell } from '@sunpatch/rules/decisions/favourites';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Inline, Stack } from '@/components/layout/Stack';
import { glyphSize } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { useFormats } from '@/hooks/useFormats';

const GLYPHS = {
  still_enjoys: 'sunny-outline',
  sometimes: 'partly-sunny-outline',
  no_longer: 'cloud-outline',
} as const;

const FIRST_SHOWN = 3;

/** When a favourite thing changed, newest first. */
export function SpellTrail({ spells }: { spells: Spell[] }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [whole, setWhole] = useState(false);
  const shown = whole ? spells : spells.slice(0, FIRST_SHOWN);

  return (
    <Stack gap="tight">
      {shown.map(({ enjoyment, from }) => (
        <Inline key={from}>
          <Glyph name={GLYPHS[enjoyment]} size={glyphSize.small} color={palette.link} />
          <Copy variant="small">
            {t('whatMatters.spell', {
              enjoyment: t(`whatMatters.enjoyment.${enjoyment}`),
              day: formats.day(from, 'medium'),
            })}
          </Copy>
        </Inline>
      ))}
      {shown.length < spells.length && (
        <ActionButton
          variant="link"
          label={t('whatMatters.earlier', { count: spells.length - shown.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </Stack>
  );
}
