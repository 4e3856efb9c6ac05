import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import type { Conversation } from '@sunpatch/rules/messages/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { Composer } from '@/components/form/Composer';
import { useCanSend } from '@/features/remote';
import { SuspendedCallout, useBlocking } from '@/features/safety';
import { useDevice } from '@/services/device/DeviceServices';
import { useIsLive } from '@/services/socket/hooks';
import { useKept } from '@/services/storage/useKept';
import { useMemberDispatch } from '@/services/store';

import { draftName, sendDraft } from '../services/outgoing';

type Props = { conversation: Conversation; onSend: () => void };

function ClosedCallout({ member: { id, displayName } }: Pick<Conversation, 'member'>): ReactNode {
  const { t } = useTranslation();
  const { unblock } = useBlocking();

  if (id === null) return <Callout tone="plain" message={t('messages.accountGone')} />;
  return (
    <Callout
      tone="plain"
      glyph="ban-outline"
      message={t('messages.youBlocked', { name: displayName })}
      action={{ label: t('safety.block.undo'), onPress: () => unblock({ id, displayName }) }}
    />
  );
}

export function ThreadFooter({ conversation: { id, member, blocked }, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useMemberDispatch();
  const { newId } = useDevice();
  const isLive = useIsLive();
  const canSend = useCanSend();
  const [draft = '', keepDraft] = useKept<string>(draftName(id));
  const isClosed = blocked || member.id === null;

  return (
    <>
      {isClosed ? <ClosedCallout member={member} /> : <SuspendedCallout />}
      {(!isClosed || draft !== '') && (
        <Composer
          label={t('messages.field')}
          placeholder={t('messages.placeholder')}
          maxLength={MOST_CHARACTERS.message}
          disabled={isClosed || !isLive || !canSend}
          value={draft}
          onChangeText={(text) => keepDraft(text || undefined)}
          onSend={() => {
            dispatch(sendDraft(id, newId()));
            onSend();
          }}
        />
      )}
    </>
  );
}
