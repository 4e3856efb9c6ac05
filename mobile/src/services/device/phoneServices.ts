import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Share } from 'react-native';

import type { DeviceLocale } from '@/types/locale';

import type { DeviceServices } from './DeviceServices';
import { phoneFiles } from './files';
import { PhoneMomentPicker } from './PhoneMomentPicker';
import { phonePhotoShelf } from './photoShelf';
import { phonePrinter } from './printer';
import { secureTokens } from './tokens';

function readLocale(): DeviceLocale {
  const [calendar] = getCalendars();
  return {
    region: getLocales()[0].regionCode,
    // expo-localization counts Sunday as 1.
    weekStart: (calendar.firstWeekday ?? 1) - 1,
    uses24HourClock: calendar.uses24hourClock,
  };
}

export function phoneServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    storage: AsyncStorage,
    tokens: secureTokens,
    newId: randomUUID,
    files: phoneFiles,
    shareMessage: (message) => Share.share({ message }),
    printer: phonePrinter,
    photoShelf: phonePhotoShelf,
    MomentPicker: PhoneMomentPicker,
    readLocale,
    openSystemSettings: openSettings,
  };
}
