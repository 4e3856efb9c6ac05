import { DELETION_TERMS } from '@sunpatch/rules/accounts/privacy';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { ToggleRow } from '@/components/common/ToggleRow';
import { Page } from '@/components/layout/Page';
import { useSharedOwnPets } from '@/features/carers';
import type { StackProps } from '@/types/routes';

import { ConnectionNeeded } from '../components/ConnectionNeeded';
import { OpeningCard } from '../components/OpeningCard';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

export function DeleteAccountScreen({ navigation }: StackProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const sharedPets = useSharedOwnPets();
  const leave = useDeleteAccount();
  const [eraseWords, setEraseWords] = useState(false);

  return (
    <Page
      title={t('ownData.delete')}
      footer={
        <ActionButton
          variant="danger"
          label={t('ownData.deleteButton')}
          onPress={() => leave({ eraseWords })}
        />
      }
    >
      <ConnectionNeeded />
      <OpeningCard
        tone="difficult"
        glyph="trash-outline"
        title={t('ownData.deleteHeading')}
        body={DELETION_TERMS.goes}
      />
      <Card title={t('ownData.beforeYouGo')}>
        <ListRow
          glyph="download-outline"
          title={t('ownData.download')}
          detail={t('ownData.keepCopy')}
          onPress={() => navigation.navigate('DownloadData')}
        />
        {sharedPets.map(({ id, name }) => (
          <ListRow
            key={id}
            glyph="people-outline"
            title={t('ownData.handOver', { name })}
            detail={t('ownData.handOverDetail', { name })}
            onPress={() => navigation.navigate('HandOver', { petId: id })}
          />
        ))}
      </Card>
      <Card title={t('ownData.whatStays')}>
        <Copy variant="quiet">{DELETION_TERMS.careStays}</Copy>
        <Copy variant="quiet">{DELETION_TERMS.wordsStay}</Copy>
        <ToggleRow title={t('ownData.eraseWords')} value={eraseWords} onChange={setEraseWords} />
      </Card>
    </Page>
  );
}
