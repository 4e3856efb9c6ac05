export { DeletionWatch } from './components/DeletionWatch';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { DownloadDataScreen } from './screens/DownloadDataScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
