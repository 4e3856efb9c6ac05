import { getPhotoKeys } from '@sunpatch/rules/keepsakes/contents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Disc } from '@/components/common/Disc';
import { ListRow } from '@/components/common/ListRow';
import { corner, space } from '@/constants/measures';
import { Photo } from '@/features/photos';

import type { Volume } from '../types';

export function KeepsakePreview({ volume }: { volume: Volume }): ReactNode {
  const { t } = useTranslation();
  const { petName, lifeSpan, coverKey, tribute, dates } = volume;
  const memories = t('keepsake.memoryCount', { count: volume.memories.length });
  const photoCount = getPhotoKeys(volume.memories).length;

  return (
    <>
      <Card tone="cream" style={styles.cover}>
        {coverKey ? (
          <Photo photoKey={coverKey} size="thumb" style={styles.photo} />
        ) : (
          <Disc glyph="sunny-outline" tone="monitor" size={72} />
        )}
        <Copy variant="title" centered>
          {petName}
        </Copy>
        {lifeSpan ? (
          <Copy variant="small" centered>
            {lifeSpan}
          </Copy>
        ) : null}
      </Card>
      <Copy variant="quiet" centered>
        {t('keepsake.intro', { name: petName })}
      </Copy>
      <Card title={t('keepsake.contents')}>
        {tribute !== null && <ListRow glyph="leaf-outline" title={t('keepsake.tribute')} />}
        {dates.length > 0 && (
          <ListRow
            glyph="calendar-outline"
            title={t('keepsake.dates')}
            detail={t('keepsake.dateCount', { count: dates.length })}
          />
        )}
        <ListRow
          glyph="images-outline"
          title={t('keepsake.memories')}
          detail={
            photoCount > 0 ? t('keepsake.photoCount', { memories, count: photoCount }) : memories
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: 230,
    minHeight: 280,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    borderRadius: corner.tick,
  },
  photo: { width: 180, height: 160, marginBottom: space.small, borderRadius: space.tight },
});
