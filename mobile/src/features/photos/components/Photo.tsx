import type { PhotoSize } from '@sunpatch/rules/life/photos';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { glyphSize } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { bearer } from '@/services/api/client';
import { useDevice } from '@/services/device/DeviceServices';
import { useMemberTools } from '@/services/session/hooks';
import { useMemberSelector, useMemberStore } from '@/services/store';
import { selectSync } from '@/sync';

import { cacheKeyOf, photoUrl } from '../services/addresses';
import { selectPhotos } from '../slice';

type Props = {
  photoKey: string;
  size?: PhotoSize;
  /** Leave it out where the words or the button around the photo already name it. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Shown in the photo's place while it can't be fetched. */
  fallback?: ReactNode;
  /** Gives the photo its size and corners. */
  style?: StyleProp<ViewStyle>;
};

/** Draws the device's own copy if it has one. A photo that failed is tried again after each sync. */
export function Photo({
  photoKey,
  size = 'thumb',
  label,
  fit = 'cover',
  fallback = <Glyph name="image-outline" size={glyphSize.large} color={palette.inputOutline} />,
  style,
}: Props): ReactNode {
  const { apiUrl } = useDevice();
  const { token } = useMemberTools();
  const store = useMemberStore();
  const isLoaded = useMemberSelector((state) => selectPhotos(state).isLoaded);
  const copy = useMemberSelector((state) => selectPhotos(state).localUris[photoKey]);
  const source = useMemo(
    () =>
      copy
        ? { uri: copy }
        : {
            uri: photoUrl(apiUrl, photoKey, size),
            headers: bearer(token),
            cacheKey: cacheKeyOf(photoKey, size),
          },
    [apiUrl, copy, photoKey, size, token],
  );
  const [failure, setFailure] = useState<{ uri: string; syncedAt: unknown }>();
  const failed = useMemberSelector(
    (state) => failure?.uri === source.uri && failure.syncedAt === selectSync(state).lastSyncedAt,
  );

  return (
    <View style={[styles.frame, style]}>
      {failed && fallback}
      {isLoaded && !failed && (
        <Image
          source={source}
          recyclingKey={photoKey}
          contentFit={fit}
          cachePolicy="memory-disk"
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          onError={() =>
            setFailure({ uri: source.uri, syncedAt: selectSync(store.getState()).lastSyncedAt })
          }
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.cardBorder,
  },
});
