import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { Glyph } from '@/components/common/Glyph';
import { GlyphButton } from '@/components/common/GlyphButton';
import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import { corner, glyphSize, space } from '@/constants/measures';
import { tones } from '@/constants/palette';
import {
  Photo,
  PhotoViewer,
  PickerNotice,
  UploadProgress,
  usePhotoPicker,
} from '@/features/photos';

import { useTributeCover } from '../hooks/useTributeCover';
import type { TributeWriter } from '../services/TributeWriter';

type Props = { petId: string; writer: TributeWriter };

export function TributeCover({ petId, writer }: Props): ReactNode {
  const { t } = useTranslation();
  const picker = usePhotoPicker();
  const { coverKey, upload, errorMessage, saveCover, removeCover } = useTributeCover(petId, writer);
  const [overlay, setOverlay] = useState<'menu' | 'viewer' | null>(null);
  const isBusy = picker.isProcessing || upload.progress !== null;

  async function chooseCover(): Promise<void> {
    const [photo] = await picker.pickPhotos();
    if (photo) await saveCover(photo.key);
  }

  return (
    <>
      <View style={styles.cover}>
        <View style={styles.placeholder}>
          <Glyph name="paw" size={92} color={tones.remembered.ink} />
        </View>
        {coverKey ? (
          <>
            <Photo
              photoKey={coverKey}
              size="full"
              label={t('tribute.cover')}
              fallback={null}
              style={styles.photo}
            />
            <GlyphButton
              variant="outline"
              glyph="image-outline"
              size={glyphSize.medium}
              label={t('tribute.coverOptions')}
              disabled={isBusy}
              onPress={() => setOverlay('menu')}
            />
          </>
        ) : (
          <ActionButton
            small
            variant="outline"
            glyph="image-outline"
            label={t('tribute.chooseCover')}
            onPress={chooseCover}
            style={styles.chooseButton}
          />
        )}
      </View>
      <UploadProgress upload={upload} />
      <PickerNotice picker={picker} />
      {coverKey !== null && errorMessage !== null && (
        <Callout
          glyph="alert-circle-outline"
          message={errorMessage}
          action={{ label: t('common.tryAgain'), onPress: () => saveCover(coverKey) }}
        />
      )}
      {overlay === 'menu' && (
        <ChoiceSheet
          title={t('tribute.cover')}
          choices={[
            {
              title: t('tribute.viewCover'),
              glyph: 'expand-outline',
              onPress: () => setOverlay('viewer'),
            },
            { title: t('photos.change'), glyph: 'images-outline', onPress: chooseCover },
            {
              title: t('photos.remove'),
              glyph: 'trash-outline',
              destructive: true,
              onPress: removeCover,
            },
          ]}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'viewer' && coverKey !== null && (
        <PhotoViewer photoKeys={[coverKey]} onClose={() => setOverlay(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 230,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.medium,
    backgroundColor: tones.remembered.fill,
    borderRadius: corner.post,
    overflow: 'hidden',
  },
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.35,
  },
  photo: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  chooseButton: { borderRadius: corner.post },
});
