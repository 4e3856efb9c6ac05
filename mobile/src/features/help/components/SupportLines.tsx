import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';

import { CRISIS_DIRECTORY_HOST, PHONE_LINES } from '../phoneLines';
import type { HelpRegion } from '../phoneLines';
import { CallRow } from './CallRow';

export function SupportLines({ region }: { region: HelpRegion }): ReactNode {
  const { t } = useTranslation();
  const lines = PHONE_LINES[region];
  const petLoss = lines?.petLoss ?? [];

  return (
    <>
      <Card tone="remembered" title={t('help.petLossTitle')}>
        <Copy>{t(petLoss.length > 0 ? 'help.petLoss' : 'help.noPetLoss')}</Copy>
        {petLoss.map(({ name, phone }) => (
          <CallRow key={phone} title={name} phone={phone} />
        ))}
      </Card>
      <Card title={t('help.crisisTitle')}>
        <Copy>{t('help.crisis')}</Copy>
        {lines ? (
          <>
            <CallRow
              title={lines.crisis.name}
              phone={lines.crisis.phone}
              detail={t('help.anyHour')}
            />
            <Copy variant="quiet">{t('help.emergency', { phone: lines.emergency })}</Copy>
          </>
        ) : (
          <>
            <ListRow
              role="link"
              glyph="open-outline"
              title={t('help.findCrisisLine')}
              detail={CRISIS_DIRECTORY_HOST}
              onPress={() => Linking.openURL(`https://${CRISIS_DIRECTORY_HOST}`)}
            />
            <Copy variant="quiet">{t('help.localEmergency')}</Copy>
          </>
        )}
      </Card>
    </>
  );
}
