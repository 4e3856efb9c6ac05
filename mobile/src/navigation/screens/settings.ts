import { DeleteAccountScreen, DownloadDataScreen, PrivacyScreen } from '@/features/ownData';
import { CreditsScreen, EditProfileScreen, SettingsScreen } from '@/features/settings';
import type { ScreenTable } from '@/types/routes';
import type { SettingsRoutes } from '@/types/routes/settings';

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  Privacy: PrivacyScreen,
  DownloadData: DownloadDataScreen,
  DeleteAccount: DeleteAccountScreen,
  Credits: CreditsScreen,
};
