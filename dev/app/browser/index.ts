import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { DeviceServices } from '@/services/device/DeviceServices';
import type { KeyValueStore } from '@/services/storage/MemberStorage';
import type { DeviceLocale } from '@/types/locale';

import { BrowserMomentPicker } from './BrowserMomentPicker';
import { browserFiles } from './files';
import { browserPhotoShelf } from './photoShelf';
import { browserPrinter } from './printer';

const TOKEN_KEY = 'sunpatch-dev/token';

// AsyncStorage's own browser version is localStorage, which stops at 5 MB.
const indexedStorage: KeyValueStore = {
  getAllKeys: () => keys<string>(),
  multiGet: async (names) =>
    (await getMany<string | undefined>(names)).map((value, index) => [
      names[index]!,
      value ?? null,
    ]),
  multiSet: (pairs) => setMany(pairs),
  multiRemove: (names) => delMany(names),
};

function readLocale(): DeviceLocale {
  const locale: Pick<Intl.Locale, 'region'> & { getWeekInfo?: () => { firstDay: number } } =
    new Intl.Locale(navigator.language);
  return {
    region: locale.region ?? null,
    weekStart: (locale.getWeekInfo?.().firstDay ?? 7) % 7,
    uses24HourClock: null,
  };
}

/** Stand-ins for what a browser lacks. */
export function browserStandIns(phone: DeviceServices): Partial<DeviceServices> {
  return {
    // Tests point each browser at a server of their own.
    apiUrl: localStorage.getItem('sunpatch-dev/api') ?? phone.apiUrl,
    storage: indexedStorage,
    tokens: {
      read: async () => localStorage.getItem(TOKEN_KEY),
      write: async (token) => localStorage.setItem(TOKEN_KEY, token),
      erase: async () => localStorage.removeItem(TOKEN_KEY),
    },
    files: browserFiles,
    shareMessage: (message) => navigator.clipboard.writeText(message),
    printer: browserPrinter,
    photoShelf: browserPhotoShelf,
    MomentPicker: BrowserMomentPicker,
    readLocale,
    openSystemSettings: async () =>
      alert('On a phone, this opens Sunpatch’s page in the system settings.'),
  };
}
