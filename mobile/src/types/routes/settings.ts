export type SettingsRoutes = {
  Settings: undefined;
  EditProfile: undefined;
  Privacy: undefined;
  DownloadData: undefined;
  DeleteAccount: undefined;
  Credits: undefined;
};
