import { MODERATOR_ACTIONS } from '@sunpatch/rules/moderation/queue';
import type {
  ModeratorAction,
  RecordedAction,
  TargetStanding,
} from '@sunpatch/rules/moderation/queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Inline } from '@/components/layout/Stack';
import { useConfirm } from '@/components/modal/Confirm';
import { useCanSend } from '@/features/remote';

import { moderationApi } from '../services/moderationApi';
import type { Decision } from '../services/moderationApi';

type Props = Omit<Decision, 'action'> & {
  standing: TargetStanding;
  /** Only an open report can be dismissed. */
  isOpen?: boolean;
  onTaken?: (action: RecordedAction) => void;
};

const VARIANTS = { hide: 'primary', dismiss: 'outline', suspend: 'danger' } as const;

/** The actions that would still change something. */
export function Decisions({
  standing: { state, subject },
  isOpen,
  onTaken,
  ...report
}: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const canSend = useCanSend();
  const [takeAction] = moderationApi.useTakeActionMutation();
  const isOffered = {
    hide: state === 'shown',
    dismiss: isOpen,
    suspend: subject?.suspended === false,
  };
  const offered = MODERATOR_ACTIONS.filter((action) => isOffered[action]);

  async function take(action: ModeratorAction): Promise<void> {
    const agreed =
      action !== 'suspend' ||
      (await confirm({
        title: t('moderation.suspendTitle', { name: subject?.displayName }),
        body: t('moderation.suspendBody'),
        confirmLabel: t('moderation.action.suspend'),
        destructive: true,
      }));
    if (agreed)
      await takeAction({ ...report, action })
        .unwrap()
        .then(onTaken);
  }

  if (offered.length === 0) return null;
  return (
    <Inline wrap>
      {offered.map((action) => (
        <ActionButton
          key={action}
          small
          grow
          variant={VARIANTS[action]}
          label={t(`moderation.action.${action}`)}
          disabled={!canSend}
          onPress={() => take(action)}
        />
      ))}
    </Inline>
  );
}
