import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/form/Composer';
import { Problem } from '@/components/form/FieldFrame';
import { useCanSend } from '@/features/remote';
import { SuspendedCallout } from '@/features/safety';
import { useProfile } from '@/services/session/hooks';
import { DRAFT_PREFIX } from '@/services/storage/useDraft';
import { selectKept, useKept } from '@/services/storage/useKept';
import { useMemberStore } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

type Props = { postId: string; onSend: (body: string) => Promise<void> };

export function CommentBar({ postId, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useMemberStore();
  const canSend = useCanSend();
  const { suspended } = useProfile();
  const draftName = `${DRAFT_PREFIX}comment/${postId}`;
  const [text = '', keep] = useKept<string>(draftName);
  const [problem, setProblem] = useState<string | null>(null);

  async function send(): Promise<void> {
    setProblem(null);
    try {
      await onSend(text);
      // Whatever was typed while it was on its way stays.
      keep(selectKept<string>(store.getState(), draftName)?.replace(text, '') || undefined);
    } catch (error) {
      setProblem(refusalOf(error).message);
    }
  }

  if (suspended) return <SuspendedCallout />;
  return (
    <>
      <Problem message={problem} />
      <Composer
        value={text}
        onChangeText={(typed) => keep(typed || undefined)}
        onSend={send}
        label={t('community.comments.label')}
        placeholder={t('community.comments.placeholder')}
        sendLabel={t('community.comments.send')}
        maxLength={MOST_CHARACTERS.comment}
        disabled={!canSend}
      />
    </>
  );
}
