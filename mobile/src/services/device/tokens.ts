import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

export type TokenStore = {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  erase: () => Promise<void>;
};

const KEY = 'sunpatch.token';

export const secureTokens: TokenStore = {
  read: () => getItemAsync(KEY),
  write: (token) =>
    setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  erase: () => deleteItemAsync(KEY),
};
