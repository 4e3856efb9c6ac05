import type { RecordedAction } from '@sunpatch/rules/moderation/queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { ListRow } from '@/components/common/ListRow';
import { useAge } from '@/features/community';
import { useCanSend } from '@/features/remote';

import { moderationApi } from '../services/moderationApi';

type Props = { action: RecordedAction; onUndone?: (action: RecordedAction) => void };

const GLYPHS = { hide: 'eye-off-outline', dismiss: 'checkmark', suspend: 'pause' } as const;

/** Who did what and when, with the way to reverse it. */
export function ActionLine({ action: recorded, onUndone }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, action, moderator, createdAt, undoneBy } = recorded;
  const canSend = useCanSend();
  const age = useAge(createdAt);
  const [undo] = moderationApi.useUndoActionMutation();

  return (
    <ListRow
      glyph={undoneBy ? 'arrow-undo-outline' : GLYPHS[action]}
      title={t(`moderation.done.${action}`, { name: moderator.displayName })}
      detail={undoneBy ? `${age} · ${t('moderation.undone', { name: undoneBy.displayName })}` : age}
      trailing={
        !undoneBy && (
          <ActionButton
            variant="link"
            label={t('common.undo')}
            aria-label={t(`moderation.undo.${action}`)}
            disabled={!canSend}
            onPress={() => undo(id).unwrap().then(onUndone)}
          />
        )
      }
    />
  );
}
