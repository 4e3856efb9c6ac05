import { postContentSchema } from '@sunpatch/rules/community/posts';
import type { Post, PostContent } from '@sunpatch/rules/community/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Page } from '@/components/layout/Page';
import { usePets } from '@/features/pets';
import { UploadLock, UploadProgress, usePhotoUpload } from '@/features/photos';
import { ConnectionCallout, useCanSend } from '@/features/remote';
import { SuspendedCallout } from '@/features/safety';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useDraft } from '@/services/storage/useDraft';

import { PostFields } from './PostFields';

type Props = {
  title: string;
  submitLabel: string;
  draftName: string;
  start?: Partial<PostContent>;
  /** A pet that the post already shows stays on offer, though it may have been handed over. */
  linkedPetId?: string | null;
  notice?: ReactNode;
  send: (content: PostContent) => Promise<Post>;
  onSent: (post: Post) => void;
};

const BLANK_POST: Partial<PostContent> = { type: 'experience', title: '', body: '', photoKeys: [] };

export function PostForm({
  title,
  submitLabel,
  draftName,
  start,
  linkedPetId,
  notice,
  send,
  onSent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const canSend = useCanSend();
  const upload = usePhotoUpload();
  const pets = usePets().filter(({ id, isOwn }) => isOwn || id === linkedPetId);
  const getLinkablePetId = (petId?: string | null): string | null =>
    pets.find(({ id }) => id === petId)?.id ?? null;

  const form = useCheckedForm(postContentSchema, {
    ...BLANK_POST,
    ...start,
    petId: getLinkablePetId(start?.petId),
  });
  const draft = useDraft(form, draftName);

  async function submitPost(content: PostContent): Promise<void> {
    await upload.uploadPhotos(content.photoKeys ?? []);
    const post = await send({ ...content, petId: getLinkablePetId(content.petId) });
    draft.forget();
    onSent(post);
  }

  return (
    <Page
      title={title}
      footer={
        <>
          <UploadProgress upload={upload} />
          <SubmitButton form={form} label={submitLabel} disabled={!canSend} onSave={submitPost} />
        </>
      }
    >
      <SuspendedCallout />
      <ConnectionCallout offlineMessage={t('compose.offline')} />
      <UploadLock upload={upload}>
        <DraftCallout draft={draft} />
        {notice}
        <PostFields control={form.control} pets={pets} />
      </UploadLock>
    </Page>
  );
}
