import type { OpenInvite } from '@sunpatch/rules/circle/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useConfirm } from '@/components/modal/Confirm';
import { useHomeClock } from '@/hooks/useHomeClock';

import { invitesApi } from '../services/invitesApi';

export function OpenCodes({ petId, invites }: { petId: string; invites: OpenInvite[] }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { when } = useHomeClock();
  const [cancelInvite] = invitesApi.useCancelInviteMutation();

  async function cancel(id: string): Promise<void> {
    const isSure = await confirm({
      title: t('circle.cancelTitle'),
      body: t('circle.cancelBody'),
      confirmLabel: t('circle.cancelConfirm'),
      cancelLabel: t('circle.keep'),
      destructive: true,
    });
    if (isSure) await cancelInvite({ petId, id }).unwrap();
  }

  return (
    <Card title={t('circle.openCodes')}>
      {invites.map(({ id, createdAt, expiresAt }) => (
        <ListRow
          key={id}
          glyph="key-outline"
          title={when(createdAt)}
          detail={t('circle.codeUntil', { when: when(expiresAt) })}
          trailing={
            <ActionButton
              variant="link"
              label={t('common.cancel')}
              aria-label={t('circle.cancelCode', { when: when(createdAt) })}
              onPress={() => cancel(id)}
            />
          }
        />
      ))}
    </Card>
  );
}
