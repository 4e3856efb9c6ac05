export type SettingsRoutes = {
  Settings: undefined;
  EditProfile: undefined;
};
