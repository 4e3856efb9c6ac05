import type { Day } from '@sunpatch/rules/days';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceServices';
import { useMemberDispatch, useMemberSelector } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

import { dayTaken, shelvePhoto } from '../services/shelvePhoto';
import { photoActions, selectPhotos } from '../slice';

export type PickedPhoto = { key: string; takenOn: Day | null };

export type PhotoPicker = {
  /** Opens the photo library. Resolves to at most `maxCount` readable photos, each copied locally. */
  pickPhotos: (maxCount?: number) => Promise<PickedPhoto[]>;
  isProcessing: boolean;
  isPermissionDenied: boolean;
  errorMessage: string | null;
};

/** Render `<PickerNotice>` beside the control that calls `pickPhotos`. */
export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { photoShelf, newId } = useDevice();
  const dispatch = useMemberDispatch();
  const isProcessing = useMemberSelector((state) => selectPhotos(state).isProcessing);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function selectAssets(maxCount: number): Promise<ImagePickerAsset[]> {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        exif: true,
      });
      return assets ?? [];
    } catch {
      // The native picker rejects when it can't load an asset, such as a cloud-only photo offline.
      setErrorMessage(t('photos.libraryError'));
      return [];
    }
  }

  async function importAssets(assets: ImagePickerAsset[]): Promise<PickedPhoto[]> {
    const photos: PickedPhoto[] = [];
    // Sequential, because each asset is decoded at full resolution.
    for (const asset of assets) {
      const key = newId();
      try {
        const localUri = await shelvePhoto(photoShelf, key, asset.uri);
        dispatch(photoActions.addLocalUris({ [key]: localUri }));
        photos.push({ key, takenOn: dayTaken(asset) });
      } catch (error) {
        const reason = refusalOf(error).message;
        setErrorMessage(assets.length > 1 ? t('photos.someLeftOut', { reason }) : reason);
      }
    }
    return photos;
  }

  async function pickPhotos(maxCount = 1): Promise<PickedPhoto[]> {
    const isGranted = await photoShelf.askForLibrary();
    setIsPermissionDenied(!isGranted);
    setErrorMessage(null);
    if (!isGranted) return [];

    // Set before the picker opens: it closes, then exports the assets, and only then resolves.
    dispatch(photoActions.setProcessing(true));
    const assets = await selectAssets(maxCount);
    // Android's fallback file picker ignores `selectionLimit`.
    if (assets.length > maxCount) setErrorMessage(t('photos.tooMany', { count: maxCount }));
    const photos = await importAssets(assets.slice(0, maxCount));
    dispatch(photoActions.setProcessing(false));
    return photos;
  }

  return { pickPhotos, isProcessing, isPermissionDenied, errorMessage };
}
