import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/common/ProgressBar';

import type { PhotoUpload } from '../hooks/usePhotoUpload';

/** Renders nothing while `upload` is idle. */
export function UploadProgress({ upload }: { upload: PhotoUpload }): ReactNode {
  const { t } = useTranslation();
  if (!upload.progress) return null;
  const { done, total } = upload.progress;
  const photoNumber = Math.min(Math.floor(done) + 1, total);
  const label = t('photos.uploading', { count: total, number: photoNumber });
  return <ProgressBar label={label} progress={done / total} />;
}
