export { ConnectionCallout } from './components/ConnectionCallout';
export { NotLoaded } from './components/NotLoaded';
export { PagedList } from './components/PagedList';
export type { PagedQuery } from './components/PagedList';
export { useCanSend } from './hooks/useCanSend';
export { useRefreshOnReturn } from './hooks/useRefreshOnReturn';
export { useSendOnce } from './hooks/useSendOnce';
export { isNotFound } from './isNotFound';
export { BY_CURSOR, useItems } from './paging';
