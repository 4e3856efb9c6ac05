import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const TOKEN_KEY = 'sunpatch-dev/push-token';

/** No vendor issues a token here, so each install makes its own. */
export async function localDevice(): Promise<{ token: string; platform: string }> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return { token, platform: Platform.OS };
}
