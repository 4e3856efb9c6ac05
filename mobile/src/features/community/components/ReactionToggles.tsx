import { REACTIONS } from '@sunpatch/rules/community/posts';
import type { Post, Reaction } from '@sunpatch/rules/community/posts';
import { COUNT_OF } from '@sunpatch/rules/community/reactions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Inline } from '@/components/layout/Stack';
import { useCanSend } from '@/features/remote';
import { useToast } from '@/hooks/useToast';
import { useMemberDispatch } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

import { reactionGlyph } from '../looks';
import { react } from '../services/react';

export function ReactionToggles({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useMemberDispatch();
  const canSend = useCanSend();

  // It returns no promise, which would lock the button against the tap that takes it back.
  function choose(kind: Reaction, on: boolean): void {
    dispatch(react(post.id, kind, on)).catch((error: unknown) => toast(refusalOf(error).message));
  }

  return (
    <Inline wrap>
      {REACTIONS.map((kind) => {
        const isOwn = post.myReactions.includes(kind);
        return (
          <ActionButton
            key={kind}
            small
            grow
            role="checkbox"
            aria-checked={isOwn}
            variant={isOwn ? 'soft' : 'outline'}
            glyph={reactionGlyph(kind, isOwn)}
            label={`${t(`community.reaction.${kind}`)} ${post[COUNT_OF[kind]]}`}
            disabled={!canSend}
            onPress={() => choose(kind, !isOwn)}
          />
        );
      })}
    </Inline>
  );
}
