import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Bullets } from '@/components/common/Bullets';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { palette } from '@/constants/palette';

import type { PhoneLine } from '../phoneLines';
import { CallRow } from './CallRow';

export function UrgentSigns({ poison }: { poison?: PhoneLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('help.signsTitle')}>
      <Bullets points={t('help.signs', { returnObjects: true })} color={palette.danger} />
      <Copy variant="strong">{t('help.unsure')}</Copy>
      <Copy variant="quiet">{t('help.closed')}</Copy>
      {poison && <CallRow title={poison.name} phone={poison.phone} detail={t('help.poison')} />}
      <Copy variant="small" color={palette.link}>
        {t('common.generalGuidance')}
      </Copy>
    </Card>
  );
}
