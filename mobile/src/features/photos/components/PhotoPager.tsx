import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { LayoutRectangle } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { Photo } from './Photo';

type Props = {
  photos: readonly { key: string }[];
  index: number;
  onTurn: (index: number) => void;
};

function Leaf({ photoKey, label }: { photoKey: string; label: string }): ReactNode {
  const { t } = useTranslation();
  // The thumbnail is usually cached, so it shows at once, and stays if there is no connection.
  return (
    <>
      <Photo photoKey={photoKey} fit="contain" fallback={null} style={styles.photo} />
      <Photo
        photoKey={photoKey}
        size="full"
        fit="contain"
        label={label}
        fallback={
          <Copy variant="quiet" color={palette.page} centered style={styles.missing}>
            {t('photos.cannotFetch')}
          </Copy>
        }
        style={styles.photo}
      />
    </>
  );
}

/** Photos side by side, one filling the room at a time. A swipe turns them, and so does `index`. */
export function PhotoPager({ photos, index, onTurn }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList>(null);
  const scrolledTo = useRef(index);
  const [firstIndex] = useState(index);
  const [room, setRoom] = useState<LayoutRectangle>();

  useEffect(() => {
    if (scrolledTo.current !== index) list.current?.scrollToIndex({ index, animated: false });
    scrolledTo.current = index;
  }, [index]);

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && (
        <FlatList
          ref={list}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={photos}
          extraData={index}
          keyExtractor={({ key }, at) => `${key} ${at}`}
          initialScrollIndex={firstIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, at) => ({ index: at, length: room.width, offset: room.width * at })}
          onScroll={({ nativeEvent }) => {
            const nearest = Math.round(nativeEvent.contentOffset.x / room.width);
            if (nearest === scrolledTo.current || !photos[nearest]) return;
            scrolledTo.current = nearest;
            onTurn(nearest);
          }}
          renderItem={({ item, index: at }) => (
            <View aria-hidden={at !== index} style={{ width: room.width, height: room.height }}>
              <Leaf photoKey={item.key} label={t('photos.numbered', { nth: at + 1 })} />
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  photo: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  missing: { marginTop: 'auto', padding: space.medium, backgroundColor: palette.text },
});
