import { useEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Stack } from '@/components/layout/Stack';

import type { PhotoUpload } from '../hooks/usePhotoUpload';

type Props = PropsWithChildren<{ upload: PhotoUpload }>;

/** Blocks input to a form's fields during `upload`, because their values are already submitted. */
export function UploadLock({ upload, children }: Props): ReactNode {
  const isLocked = upload.progress !== null;
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <Stack
      gap="card"
      accessibilityElementsHidden={isLocked}
      importantForAccessibility={isLocked ? 'no-hide-descendants' : 'auto'}
      collapsable={false}
      style={isLocked && styles.locked}
    >
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
