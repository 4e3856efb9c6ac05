import { EditProfileScreen, SettingsScreen } from '@/features/settings';
import type { ScreenTable } from '@/types/routes';
import type { SettingsRoutes } from '@/types/routes/settings';

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
};
