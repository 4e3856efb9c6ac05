import type { RecordedAction } from '@sunpatch/rules/moderation/queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Inline, Stack } from '@/components/layout/Stack';
import { useAge } from '@/features/community';
import { useCanSend } from '@/features/remote';

import { moderationApi } from '../services/moderationApi';

type Props = { action: RecordedAction; onUndone?: (action: RecordedAction) => void };

/** An action's moderator and time, with its Undo button. */
export function ActionLine({ action: recordedAction, onUndone }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, action, moderator, createdAt, undoneBy } = recordedAction;
  const canSend = useCanSend();
  const age = useAge(createdAt);
  const [undoAction] = moderationApi.useUndoActionMutation();

  return (
    <Inline spread wrap>
      <Stack gap="hair">
        <Copy variant="strong">
          {t(`moderation.done.${action}`, { name: moderator.displayName })}
        </Copy>
        <Copy variant="small">
          {undoneBy ? `${age} · ${t('moderation.undone', { name: undoneBy.displayName })}` : age}
        </Copy>
      </Stack>
      {!undoneBy && (
        <ActionButton
          small
          variant="outline"
          glyph="arrow-undo-outline"
          label={t('common.undo')}
          aria-label={t(`moderation.undo.${action}`)}
          disabled={!canSend}
          onPress={() => undoAction(id).unwrap().then(onUndone)}
        />
      )}
    </Inline>
  );
}
