import type { NewInvite } from '@sunpatch/rules/circle/invites';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Sheet } from '@/components/modal/Sheet';
import { palette } from '@/constants/palette';
import type { HeldPet } from '@/features/pets';
import { useCanSend } from '@/features/remote';
import { useHomeClock } from '@/hooks/useHomeClock';
import { useDevice } from '@/services/device/DeviceServices';
import { useSync } from '@/sync';

import { invitesApi } from '../services/invitesApi';

/** Makes a code, and shows it the one time that it can be seen. */
export function InviteButton({ pet, isFull }: { pet: HeldPet; isFull: boolean }): ReactNode {
  const { t } = useTranslation();
  const { shareMessage } = useDevice();
  const sync = useSync();
  const canSend = useCanSend();
  const { when } = useHomeClock();
  const [createInvite] = invitesApi.useCreateInviteMutation();
  const [invite, setInvite] = useState<NewInvite>();

  async function create(): Promise<void> {
    if (pet.pending) await sync.exchange();
    setInvite(await createInvite(pet.id).unwrap());
  }

  return (
    <>
      {isFull && (
        <Copy variant="small" centered>
          {t('circle.full')}
        </Copy>
      )}
      <ActionButton
        glyph="person-add-outline"
        label={t('circle.invite')}
        disabled={isFull || !canSend}
        onPress={create}
      />
      {invite && (
        <Sheet title={t('circle.codeTitle')} onClose={() => setInvite(undefined)}>
          <Card tone="cream">
            <Copy testID="invite-code" variant="display" color={palette.navy} centered selectable>
              {invite.code}
            </Copy>
          </Card>
          <Copy>{t('circle.codeBody', { when: when(invite.expiresAt) })}</Copy>
          <ActionButton
            glyph="share-outline"
            label={t('circle.send')}
            onPress={() => shareMessage(t('circle.message', { name: pet.name, code: invite.code }))}
          />
        </Sheet>
      )}
    </>
  );
}
