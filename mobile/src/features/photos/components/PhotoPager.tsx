import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { LayoutRectangle } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { Photo } from './Photo';
import { PinchZoom } from './PinchZoom';

type Props = {
  photoKeys: readonly string[];
  currentIndex: number;
  onIndexChange: (index: number) => void;
};

function ProgressivePhoto({ photoKey, label }: { photoKey: string; label: string }): ReactNode {
  const { t } = useTranslation();
  // The thumbnail is usually cached, so it renders first and remains if the full size fails to load.
  return (
    <>
      <Photo photoKey={photoKey} fit="contain" fallback={null} style={styles.photo} />
      <Photo
        photoKey={photoKey}
        size="full"
        fit="contain"
        label={label}
        fallback={
          <Copy variant="quiet" color={palette.page} centered style={styles.loadError}>
            {t('photos.cannotFetch')}
          </Copy>
        }
        style={styles.photo}
      />
    </>
  );
}

/** A horizontal pager with one photo per page. `currentIndex` controls it; a swipe reports a change. */
export function PhotoPager({ photoKeys, currentIndex, onIndexChange }: Props): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList>(null);
  const scrolledIndex = useRef(currentIndex);
  const [initialIndex] = useState(currentIndex);
  const [pageSize, setPageSize] = useState<LayoutRectangle>();

  useEffect(() => {
    if (scrolledIndex.current === currentIndex) return;
    scrolledIndex.current = currentIndex;
    listRef.current?.scrollToIndex({ index: currentIndex, animated: false });
  }, [currentIndex]);

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}>
      {pageSize && (
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={photoKeys}
          extraData={currentIndex}
          keyExtractor={(photoKey, index) => `${photoKey} ${index}`}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({
            index,
            length: pageSize.width,
            offset: pageSize.width * index,
          })}
          onScroll={({ nativeEvent }) => {
            const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageSize.width);
            if (nearestIndex === scrolledIndex.current || !photoKeys[nearestIndex]) return;
            scrolledIndex.current = nearestIndex;
            onIndexChange(nearestIndex);
          }}
          renderItem={({ item, index }) => (
            <View aria-hidden={index !== currentIndex}>
              <PinchZoom width={pageSize.width} height={pageSize.height}>
                <ProgressivePhoto
                  photoKey={item}
                  label={t('photos.numbered', { number: index + 1 })}
                />
              </PinchZoom>
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  photo: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  loadError: { marginTop: 'auto', padding: space.medium, backgroundColor: palette.text },
});
