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

type Props = FieldWords & { most: number; onPicked?: (photos: PickedPhoto[]) => void };

const TILE = 82;

/** A list of photo keys. A draft of the form keeps the photos too. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  most,
  onPicked,
  ...words
}: Bound<Values> & Props): ReactNode {
  const { t } = useTranslation();
  const picker = usePhotoPicker();
  const { field, fieldState } = useController({ control, name });
  const keys: string[] = field.value ?? [];

  async function add(): Promise<void> {
    const picked = await picker.pick(most - keys.length);
    if (picked.length === 0) return;
    onPicked?.(picked);
    field.onChange([...keys, ...picked.map(({ key }) => key)]);
  }

  return (
    <FieldFrame
      {...words}
      error={fieldState.error?.message}
      aside={most > 1 && <Copy variant="small">{t('photos.nth', { nth: keys.length, most })}</Copy>}
    >
      <Inline wrap>
        {keys.map((key, index) => (
          <View key={key}>
            <Photo
              photoKey={key}
              label={t('photos.numbered', { nth: index + 1 })}
              style={styles.tile}
            />
            <Touch
              aria-label={t('photos.removeNumbered', { nth: index + 1 })}
              onPress={() => field.onChange(keys.filter((each) => each !== key))}
              style={styles.remove}
            >
              <Disc glyph="close" size={28} tone="outline" />
            </Touch>
          </View>
        ))}
        {keys.length < most && (
          <Touch
            aria-label={t('photos.add', { count: most })}
            onPress={add}
            style={[styles.tile, styles.add]}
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
  tile: { minWidth: TILE, minHeight: TILE, borderRadius: corner.input },
  add: {
    alignItems: 'center',
    gap: space.hair,
    padding: space.small,
    backgroundColor: palette.softBlue,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.periwinkle,
  },
  remove: {
    position: 'absolute',
    top: -space.tight,
    right: -space.tight,
    width: leastHeight.touch,
    alignItems: 'center',
    borderRadius: corner.round,
  },
});
