export { CreditsScreen } from './screens/CreditsScreen';
export { EditProfileScreen } from './screens/EditProfileScreen';
export { SettingsScreen } from './screens/SettingsScreen';
