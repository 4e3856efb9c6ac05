export { FirstSyncGate } from './components/FirstSyncGate';
export { OtherVersions } from './components/OtherVersions';
export { StorageWatch } from './components/StorageWatch';
export { SignInAgainCallout, SyncCallout } from './components/SyncCallout';
export { UnsentEntriesScreen } from './screens/UnsentEntriesScreen';
