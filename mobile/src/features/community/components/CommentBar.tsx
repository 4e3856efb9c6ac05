import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/form/Composer';
import { Problem } from '@/components/form/FieldFrame';
import { useCanSend } from '@/features/remote';
import { DRAFT_PREFIX } from '@/services/storage/useDraft';
import { selectKept, useKept } from '@/services/storage/useKept';
import { useMemberStore } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

type Props = { postId: string; onSend: (body: string) => Promise<void> };

export function CommentBar({ postId, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useMemberStore();
  const canSend = useCanSend();
  const draftKey = `${DRAFT_PREFIX}comment/${postId}`;
  const [draft = '', setDraft] = useKept<string>(draftKey);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function sendDraft(): Promise<void> {
    setErrorMessage(null);
    try {
      await onSend(draft);
      // Text typed while the request was in flight stays in the input.
      const currentDraft = selectKept<string>(store.getState(), draftKey);
      setDraft(currentDraft?.replace(draft, '') || undefined);
    } catch (error) {
      setErrorMessage(refusalOf(error).message);
    }
  }

  return (
    <>
      <Problem message={errorMessage} />
      <Composer
        value={draft}
        onChangeText={(text) => setDraft(text || undefined)}
        onSend={sendDraft}
        label={t('community.comments.label')}
        placeholder={t('community.comments.placeholder')}
        sendLabel={t('community.comments.send')}
        maxLength={MOST_CHARACTERS.comment}
        disabled={!canSend}
      />
    </>
  );
}
