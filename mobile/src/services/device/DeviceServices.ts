import { createContext } from 'react';
import type { ComponentType } from 'react';

import type { PushGateway } from '@/services/push/PushGateway';
import type { KeyValueStore } from '@/services/storage/MemberStorage';
import type { DeviceLocale } from '@/types/locale';
import type { MomentPickerProps } from '@/types/momentPicker';
import { useProvided } from '@/utils/contexts';

import type { FileSharer } from './files';
import type { PhotoShelf } from './photoShelf';
import type { Printer } from './printer';
import type { TokenStore } from './tokens';

/** Everything that the app needs of the device it runs on. Its entry point hands them in. */
export type DeviceServices = {
  apiUrl: string;
  storage: KeyValueStore;
  tokens: TokenStore;
  newId: () => string;
  files: FileSharer;
  shareMessage: (message: string) => Promise<unknown>;
  printer: Printer;
  photoShelf: PhotoShelf;
  MomentPicker: ComponentType<MomentPickerProps>;
  readLocale: () => DeviceLocale;
  openSystemSettings: () => Promise<void>;
  push?: PushGateway;
};

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  return useProvided(DeviceContext);
}
