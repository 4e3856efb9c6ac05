import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useSignOut } from '@/features/signIn';
import { useMemberTools } from '@/services/session/hooks';

export function LeavingCard({ onDelete }: { onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const { client } = useMemberTools();
  const signOut = useSignOut();

  const everywhere = {
    title: t('settings.signOutEverywhereTitle'),
    endOnServer: () => client.post('/auth/sign-out-everywhere'),
  };

  return (
    <Card title={t('settings.account')}>
      <ListRow glyph="log-out-outline" title={t('signIn.signOut')} onPress={() => signOut()} />
      <ListRow
        glyph="phone-portrait-outline"
        title={t('settings.signOutEverywhere')}
        onPress={() => signOut(everywhere)}
      />
      <ListRow glyph="trash-outline" destructive title={t('ownData.delete')} onPress={onDelete} />
    </Card>
  );
}
