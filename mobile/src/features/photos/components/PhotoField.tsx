import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Disc } from '@/components/common/Disc';
import { Glyph } from '@/components/common/Glyph';
import { Touch } from '@/components/common/Touch';
import { FieldFrame } from '@/components/form/FieldFrame';
import type { Bound, FieldWords } from '@/components/form/FieldFrame';
import { Inline } from '@/components/layout/Stack';
import { corner, glyphSize, leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { usePhotoPicker } from '../hooks/usePhotoPicker';
import type { PickedPhoto } from '../hooks/usePhotoPicker';
import { Photo } from './Photo';
import { PickerNotice } from './PickerNotice';

type Props = FieldWords & { maxCount: number; onPicked?: (photos: PickedPhoto[]) => void };

const TILE_SIZE = 82;

/** A form field whose value is an array of at most `maxCount` photo keys. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  maxCount,
  onPicked,
  ...frameProps
}: Bound<Values> & Props): ReactNode {
  const { t } = useTranslation();
  const picker = usePhotoPicker();
  const { field, fieldState } = useController({ control, name });
  const keys: string[] = field.value ?? [];

  async function addPhotos(): Promise<void> {
    const photos = await picker.pickPhotos(maxCount - keys.length);
    if (photos.length === 0) return;
    onPicked?.(photos);
    field.onChange([...keys, ...photos.map(({ key }) => key)]);
  }

  return (
    <FieldFrame
      {...frameProps}
      error={fieldState.error?.message}
      aside={
        maxCount > 1 && (
          <Copy variant="small">
            {t('photos.counter', { number: keys.length, total: maxCount })}
          </Copy>
        )
      }
    >
      <Inline wrap>
        {keys.map((key, index) => (
          <View key={key}>
            <Photo
              photoKey={key}
              label={t('photos.numbered', { number: index + 1 })}
              style={styles.tile}
            />
            <Touch
              aria-label={t('photos.removeNumbered', { number: index + 1 })}
              disabled={picker.isProcessing}
              onPress={() => field.onChange(keys.filter((otherKey) => otherKey !== key))}
              style={styles.removeButton}
            >
              <Disc glyph="close" size={28} tone="outline" />
            </Touch>
          </View>
        ))}
        {keys.length < maxCount && (
          <Touch
            aria-label={t('photos.add', { count: maxCount })}
            onPress={addPhotos}
            style={[styles.tile, styles.addButton]}
          >
            {(busy) => (
              <>
                {busy ? (
                  <ActivityIndicator aria-hidden color={palette.link} />
                ) : (
                  <Glyph name="images-outline" size={glyphSize.large} color={palette.link} />
                )}
                <Copy variant="label" color={palette.link}>
                  {t('photos.addShort')}
                </Copy>
              </>
            )}
          </Touch>
        )}
      </Inline>
      <PickerNotice picker={picker} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: TILE_SIZE, minHeight: TILE_SIZE, borderRadius: corner.input },
  addButton: {
    alignItems: 'center',
    gap: space.hair,
    padding: space.small,
    backgroundColor: palette.softBlue,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.periwinkle,
  },
  removeButton: {
    position: 'absolute',
    top: -space.tight,
    right: -space.tight,
    width: leastHeight.touch,
    alignItems: 'center',
    borderRadius: corner.round,
  },
});
