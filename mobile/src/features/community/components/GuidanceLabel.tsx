import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Inline } from '@/components/layout/Stack';
import { glyphSize } from '@/constants/measures';
import { palette } from '@/constants/palette';

/** Goes with an expert's tip or comment wherever it shows. */
export function GuidanceLabel(): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline gap="tight">
      <Glyph name="information-circle-outline" size={glyphSize.small} color={palette.link} />
      <Copy variant="small" color={palette.link}>
        {t('common.generalGuidance')}
      </Copy>
    </Inline>
  );
}
