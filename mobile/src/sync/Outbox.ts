import pLimit from 'p-limit';

import type { MemberStorage } from '@/services/storage/MemberStorage';
import type { MemberStore } from '@/services/store';

import { selectEntry, selectOutbox } from './selectors';
import { syncActions } from './slice';
import type { OutboxEntry } from './types';

const PREFIX = 'outbox';

/** Unsent writes, one for each record, each under its own key. Storage changes before the store. */
export class Outbox {
  private readonly store: MemberStore;
  private readonly storage: MemberStorage;
  private readonly inTurn = pLimit(1);

  constructor(store: MemberStore, storage: MemberStorage) {
    this.store = store;
    this.storage = storage;
  }

  async open(storedNames: string[]): Promise<void> {
    const stored = await this.storage.read<OutboxEntry>(
      storedNames.filter((name) => name.startsWith(`${PREFIX}/`)),
    );
    this.store.dispatch(syncActions.entriesSet(Object.values(stored)));
  }

  entries(): readonly OutboxEntry[] {
    return selectOutbox(this.store.getState());
  }

  /** Whether no later save has taken this entry's place. */
  holds(entry: OutboxEntry): boolean {
    return selectEntry(this.store.getState(), entry.kind, entry.path) === entry;
  }

  /** `make` runs once every earlier change is in the store, and can build on what it finds there. */
  put(make: () => OutboxEntry[]): Promise<void> {
    return this.inTurn(async () => {
      const entries = make();
      if (entries.length === 0) return;
      await this.storage.write(
        Object.fromEntries(entries.map((entry) => [PREFIX + entry.path, entry])),
      );
      this.store.dispatch(syncActions.entriesSet(entries));
    });
  }

  amend(entries: readonly OutboxEntry[], change: Partial<OutboxEntry>): Promise<void> {
    return this.put(() =>
      entries.filter((entry) => this.holds(entry)).map((entry) => ({ ...entry, ...change })),
    );
  }

  drop(entries: readonly OutboxEntry[]): Promise<void> {
    return this.inTurn(async () => {
      const held = entries.filter((entry) => this.holds(entry));
      await this.storage.remove(held.map(({ path }) => PREFIX + path));
      this.store.dispatch(syncActions.entriesDropped(held));
    });
  }
}
