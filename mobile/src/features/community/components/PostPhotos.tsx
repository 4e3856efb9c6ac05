import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touch } from '@/components/common/Touch';
import { Inline } from '@/components/layout/Stack';
import { corner } from '@/constants/measures';
import { Photo, PhotoViewer } from '@/features/photos';

/** Two to a row, with an odd one out across the whole of it. Each opens the viewer. */
export function PostPhotos({ photoKeys }: { photoKeys: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const [viewed, view] = useState<number | null>(null);
  const total = photoKeys.length;
  if (total === 0) return null;

  return (
    <Inline wrap>
      {photoKeys.map((key, index) => {
        const isWide = index === 0 && total % 2 === 1;
        return (
          <Touch
            key={key}
            aria-label={t('community.post.openPhoto', { nth: index + 1, total })}
            onPress={() => view(index)}
            style={isWide ? styles.wide : styles.half}
          >
            <Photo
              photoKey={key}
              size={isWide ? 'full' : 'thumb'}
              style={StyleSheet.absoluteFill}
            />
          </Touch>
        );
      })}
      {viewed !== null && (
        <PhotoViewer photoKeys={photoKeys} initialIndex={viewed} onClose={() => view(null)} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  wide: { width: '100%', height: 230, borderRadius: corner.card },
  half: { flexGrow: 1, flexBasis: '40%', height: 150, borderRadius: corner.card },
});
