export { ConnectionCallout } from './components/ConnectionCallout';
export { NotLoaded } from './components/NotLoaded';
export { PagedList } from './components/PagedList';
export { useCanSend } from './hooks/useCanSend';
export { BY_CURSOR, useItems } from './paging';
