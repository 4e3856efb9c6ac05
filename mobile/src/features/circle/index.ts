export { AddedBy } from './components/AddedBy';
export { CarersHearLater } from './components/CarersHearLater';
export { useAuthorName, useOthersInCircle } from './hooks/useCircle';
export type { NamedPerson } from './hooks/useCircle';
export { selectCircle } from './selectors';
