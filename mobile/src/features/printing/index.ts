export { usePress } from './hooks/usePress';
export { ink, LINE, numberedSheets, TEXT_SIZE } from './sheets';
export type { Listing, Press, PrintedRow, Printout } from './types';
