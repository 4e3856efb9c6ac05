import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/modal/Confirm';
import { usePhotoUpload } from '@/features/photos';
import type { PhotoUpload } from '@/features/photos';
import { DRAFT_PREFIX } from '@/services/storage/useDraft';
import { useKept } from '@/services/storage/useKept';
import { useRecord } from '@/sync';
import { refusalOf } from '@/utils/refusalOf';

import type { TributeWriter } from '../services/TributeWriter';

type CoverController = {
  coverKey: string | null;
  upload: PhotoUpload;
  /** Set when `coverKey` is a draft whose upload failed. */
  errorMessage: string | null;
  saveCover: (photoKey: string) => Promise<void>;
  removeCover: () => Promise<void>;
};

/** Stores a picked cover's key as a draft until the upload succeeds, so it survives a restart. */
export function useTributeCover(petId: string, writer: TributeWriter): CoverController {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const upload = usePhotoUpload();
  const { record } = useRecord('tribute', { petId });
  const [draftCoverKey, setDraftCoverKey] = useKept<string>(`${DRAFT_PREFIX}cover/${petId}`);
  // A `draftCoverKey` that exists on mount is left from an upload that didn't complete.
  const [uploadError, setUploadError] = useState<string | null>(
    draftCoverKey ? t('photos.uploadFailed') : null,
  );

  async function saveCover(photoKey: string): Promise<void> {
    setUploadError(null);
    setDraftCoverKey(photoKey);
    try {
      await upload.uploadPhotos([photoKey]);
      await writer.saveCover(photoKey);
      setDraftCoverKey(undefined);
    } catch (error) {
      setUploadError(refusalOf(error).message);
    }
  }

  async function removeCover(): Promise<void> {
    if (draftCoverKey) {
      setDraftCoverKey(undefined);
      return;
    }
    const isConfirmed = await confirm({
      title: t('tribute.removeCoverTitle'),
      body: t('tribute.removeCoverBody'),
      confirmLabel: t('photos.remove'),
      destructive: true,
    });
    if (isConfirmed) await writer.saveCover(null);
  }

  return {
    coverKey: draftCoverKey ?? record?.coverKey ?? null,
    upload,
    errorMessage: draftCoverKey ? uploadError : null,
    saveCover,
    removeCover,
  };
}
