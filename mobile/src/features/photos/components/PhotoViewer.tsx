import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Copy } from '@/components/common/Copy';
import { GlyphButton } from '@/components/common/GlyphButton';
import type { HeaderAction } from '@/components/layout/PageHeader';
import { Inline } from '@/components/layout/Stack';
import { Overlay } from '@/components/modal/Overlay';
import { space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { PhotoPager } from './PhotoPager';

export type ViewedPhoto = { key: string; caption?: string | null; detail?: string };

type Props = {
  photos: readonly ViewedPhoto[];
  startAt?: number;
  /** Buttons for the photo that is showing. */
  actions?: (index: number) => HeaderAction[];
  onClose: () => void;
};

function Darkroom({ photos, startAt = 0, actions, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const [turnedTo, turnTo] = useState(startAt);
  const index = Math.min(turnedTo, photos.length - 1);
  const { caption, detail } = photos[index] ?? {};

  return (
    <View style={{ height, paddingTop: top, paddingBottom: bottom }}>
      <StatusBar style="light" />
      <Inline spread style={styles.bar}>
        <GlyphButton
          glyph="close"
          label={t('common.close')}
          color={palette.page}
          onPress={onClose}
        />
        <Inline>
          {actions?.(index).map((action) => (
            <GlyphButton key={action.label} {...action} color={palette.page} />
          ))}
        </Inline>
      </Inline>
      <PhotoPager photos={photos} index={index} onTurn={turnTo} />
      {caption || detail ? (
        <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.wordsBody}>
          {caption ? (
            <Copy variant="reading" color={palette.page}>
              {caption}
            </Copy>
          ) : null}
          <Copy variant="small" color={palette.controlBorder}>
            {detail}
          </Copy>
        </ScrollView>
      ) : null}
      {photos.length > 1 && (
        <Inline spread style={styles.bar}>
          <GlyphButton
            glyph="chevron-back"
            label={t('photos.previous')}
            color={palette.page}
            onPress={() => turnTo((index + photos.length - 1) % photos.length)}
          />
          <Copy variant="quiet" color={palette.page} aria-live="polite">
            {t('photos.nth', { nth: index + 1, most: photos.length })}
          </Copy>
          <GlyphButton
            glyph="chevron-forward"
            label={t('photos.next')}
            color={palette.page}
            onPress={() => turnTo((index + 1) % photos.length)}
          />
        </Inline>
      )}
    </View>
  );
}

/** Fills the screen for as long as it is rendered. */
export function PhotoViewer(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay
      role="dialog"
      label={t('photos.viewer')}
      onClose={props.onClose}
      placement={styles.placement}
      panel={styles.panel}
    >
      <Darkroom {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { marginTop: 0, marginBottom: 0 },
  panel: { flex: 1, backgroundColor: palette.text },
  bar: { paddingHorizontal: space.medium, paddingVertical: space.small },
  // One height for every caption, so that the photos don't jump as they turn.
  words: { flexGrow: 0, flexShrink: 0, height: '16%' },
  wordsBody: { gap: space.hair, paddingHorizontal: space.side, paddingTop: space.medium },
});
