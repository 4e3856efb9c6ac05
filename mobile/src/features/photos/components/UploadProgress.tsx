import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Stack } from '@/components/layout/Stack';
import { corner, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import type { PhotoUpload } from '../hooks/usePhotoUpload';

/** Shows only while photos are on their way. */
export function UploadProgress({ upload }: { upload: PhotoUpload }): ReactNode {
  const { t } = useTranslation();
  if (!upload.progress) return null;
  const { done, total } = upload.progress;
  const percent = Math.round((done / total) * 100);
  const label = t('photos.uploading', { count: total, nth: Math.min(Math.floor(done) + 1, total) });

  return (
    <Stack
      gap="tight"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Copy variant="small" centered>
        {label}
      </Copy>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: palette.controlBorder, borderRadius: corner.round, overflow: 'hidden' },
  done: { height: space.tight, backgroundColor: palette.link },
});
