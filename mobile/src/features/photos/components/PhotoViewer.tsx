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

type Props = {
  photoKeys: readonly string[];
  initialIndex?: number;
  /** Returns the text shown below the photo at `index`. */
  getDescription?: (index: number) => { caption: string | null; detail: string };
  /** Returns the toolbar buttons for the photo at `index`. */
  getActions?: (index: number) => HeaderAction[];
  onClose: () => void;
};

function ViewerContent({
  photoKeys,
  initialIndex = 0,
  getDescription,
  getActions,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const photoCount = photoKeys.length;
  // A sync can shorten `photoKeys` while the viewer is open.
  const index = Math.min(selectedIndex, photoCount - 1);
  const description = getDescription?.(index);

  return (
    <View style={{ height, paddingTop: top, paddingBottom: bottom }}>
      <StatusBar style="light" />
      <Inline spread style={styles.toolbar}>
        <GlyphButton
          glyph="close"
          label={t('common.close')}
          color={palette.page}
          onPress={onClose}
        />
        <Inline>
          {getActions?.(index).map((action) => (
            <GlyphButton key={action.label} {...action} color={palette.page} />
          ))}
        </Inline>
      </Inline>
      <PhotoPager photoKeys={photoKeys} currentIndex={index} onIndexChange={setSelectedIndex} />
      {description && (
        <ScrollView
          key={index}
          tabIndex={0}
          style={styles.description}
          contentContainerStyle={styles.descriptionContent}
        >
          {description.caption !== null && (
            <Copy variant="reading" color={palette.page}>
              {description.caption}
            </Copy>
          )}
          <Copy variant="small" color={palette.controlBorder}>
            {description.detail}
          </Copy>
        </ScrollView>
      )}
      {photoCount > 1 && (
        <Inline spread style={styles.toolbar}>
          <GlyphButton
            glyph="chevron-back"
            label={t('photos.previous')}
            color={palette.page}
            onPress={() => setSelectedIndex((index + photoCount - 1) % photoCount)}
          />
          <Copy variant="quiet" color={palette.page} aria-live="polite">
            {t('photos.counter', { number: index + 1, total: photoCount })}
          </Copy>
          <GlyphButton
            glyph="chevron-forward"
            label={t('photos.next')}
            color={palette.page}
            onPress={() => setSelectedIndex((index + 1) % photoCount)}
          />
        </Inline>
      )}
    </View>
  );
}

/** A full-screen photo viewer, open while it is mounted. */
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
      <ViewerContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { marginTop: 0, marginBottom: 0 },
  panel: { flex: 1, backgroundColor: palette.text },
  toolbar: { paddingHorizontal: space.medium, paddingVertical: space.small },
  // A fixed height keeps the pager's size constant across captions of different lengths.
  description: { flexGrow: 0, flexShrink: 0, height: '16%' },
  descriptionContent: { gap: space.hair, paddingHorizontal: space.side, paddingTop: space.medium },
});
