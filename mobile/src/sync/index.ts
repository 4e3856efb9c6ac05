export { SyncContext, usePreference, useRecord, useRecords, useSync } from './hooks';
export { selectOutbox, selectRecord, selectRecords, selectStoredMonths } from './selectors';
export { selectSync } from './slice';
export { SyncEngine } from './SyncEngine';
export type { OutboxEntry, Saved } from './types';
