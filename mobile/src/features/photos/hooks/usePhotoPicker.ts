import type { Day } from '@sunpatch/rules/days';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceServices';
import { useMemberDispatch } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

import { dayTaken, shelvePhoto } from '../services/shelvePhoto';
import { photoActions } from '../slice';

export type PickedPhoto = { key: string; takenOn: Day | null };

export type PhotoPicker = {
  /** Resolves to the photos that were chosen and could be read, each now kept on the device. */
  pick: (most?: number) => Promise<PickedPhoto[]>;
  accessRefused: boolean;
  problem: string | null;
};

/** Show `<PickerNotice>` beside the control that calls `pick`. */
export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { photoShelf, newId } = useDevice();
  const dispatch = useMemberDispatch();
  const [accessRefused, setAccessRefused] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function pick(most = 1): Promise<PickedPhoto[]> {
    const allowed = await photoShelf.askForLibrary();
    setAccessRefused(!allowed);
    setProblem(null);
    if (!allowed) return [];
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
      exif: true,
    });
    if (!assets) return [];
    if (assets.length > most) setProblem(t('photos.tooMany', { count: most }));

    const picked: PickedPhoto[] = [];
    // One at a time, since each is decoded at its full size.
    for (const asset of assets.slice(0, most)) {
      const key = newId();
      try {
        dispatch(photoActions.shelved({ [key]: await shelvePhoto(photoShelf, key, asset.uri) }));
        picked.push({ key, takenOn: dayTaken(asset) });
      } catch (error) {
        const reason = refusalOf(error).message;
        setProblem(assets.length > 1 ? t('photos.someLeftOut', { reason }) : reason);
      }
    }
    return picked;
  }

  return { pick, accessRefused, problem };
}
