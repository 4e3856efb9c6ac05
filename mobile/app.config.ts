import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

// Android's AsyncStorage stops at 6 MB unless told otherwise, which a few years of records pass.
const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' } as const;

export default function releaseConfig({ config }: ConfigContext): ExpoConfig {
  const apiUrl = process.env.SUNPATCH_API_URL?.trim() ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error('Set SUNPATCH_API_URL to the https:// address of your Sunpatch server.');
  }
  return withGradleProperties({ ...(config as ExpoConfig), extra: { apiUrl } }, (mod) => {
    const others = mod.modResults.filter(
      (item) => item.type !== 'property' || item.key !== STORAGE_SIZE.key,
    );
    return { ...mod, modResults: [...others, STORAGE_SIZE] };
  });
}
