import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

// Android's AsyncStorage stops at 6 MB unless told otherwise, which a few years of records pass.
const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' } as const;

const COLLECTED = [
  'EmailAddress',
  'Name',
  'UserID',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
];

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

function readApiUrl(): string {
  const given = process.env.SUNPATCH_API_URL?.trim() ?? '';
  const address = URL.canParse(given) ? new URL(given) : null;
  // Socket.IO would take a path for the name of a namespace.
  if (address?.protocol !== 'https:' || address.href !== `${address.origin}/`) {
    throw new Error(
      'Set SUNPATCH_API_URL to the https:// address of your Sunpatch server, with no path.',
    );
  }
  return address.origin;
}

export default function releaseConfig({ config }: ConfigContext): ExpoConfig {
  const release = {
    ...(config as ExpoConfig),
    ios: { ...config.ios, privacyManifests },
    extra: { apiUrl: readApiUrl() },
  };
  return withGradleProperties(release, (mod) => {
    const others = mod.modResults.filter(
      (item) => item.type !== 'property' || item.key !== STORAGE_SIZE.key,
    );
    return { ...mod, modResults: [...others, STORAGE_SIZE] };
  });
}
