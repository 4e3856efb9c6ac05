import type { MemberStore, MemberTools } from '@/services/store';

import type { Cursor } from './Cursor';
import type { LocalCopy } from './LocalCopy';
import type { Outbox } from './Outbox';

/** What saving, pushing and pulling share. */
export type Workings = MemberTools & {
  store: MemberStore;
  cursor: Cursor;
  copy: LocalCopy;
  outbox: Outbox;
};
