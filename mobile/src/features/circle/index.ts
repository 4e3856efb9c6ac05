export { AddedBy } from './components/AddedBy';
export { CarersHearLater } from './components/CarersHearLater';
export { CircleWatch } from './components/CircleWatch';
export { CutOffWarning } from './components/CutOffWarning';
export { LastSyncedLines } from './components/LastSyncedLines';
export { useAuthorName, useOthersInCircle } from './hooks/useCircle';
export type { NamedPerson } from './hooks/useCircle';
export { useLastSynced } from './hooks/useLastSynced';
export { selectIsShared, selectUnsentFor } from './selectors';
