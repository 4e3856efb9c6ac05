import { pathOf } from '@sunpatch/rules/sync/kinds';
import type { Change } from '@sunpatch/rules/sync/pull';
import pLimit from 'p-limit';

import type { MemberStore, MemberTools } from '@/services/store';

import { addressOf, SHELF_PREFIX, shelfOf, shelvesForLaunch } from './shelves';
import { selectSync, syncActions } from './slice';
import type { Shelf } from './types';

/** The records that the server has confirmed, in storage and, as far as they are read, in the store. */
export class LocalCopy {
  private readonly store: MemberStore;
  private readonly tools: MemberTools;
  private readonly inTurn = pLimit(1);

  constructor(store: MemberStore, tools: MemberTools) {
    this.store = store;
    this.tools = tools;
  }

  async open(storedNames: string[]): Promise<void> {
    const names = storedNames.filter((name) => name.startsWith(SHELF_PREFIX));
    const unread = Object.fromEntries(names.map((name) => [name, null]));
    const read = await this.tools.storage.read<Shelf>(shelvesForLaunch(names));
    this.store.dispatch(syncActions.shelvesSet({ ...unread, ...read }));
  }

  shelfNames(): string[] {
    return Object.values(selectSync(this.store.getState()).shelves).flatMap((shelves) =>
      Object.keys(shelves),
    );
  }

  /** Brings shelves into the store. */
  async load(names: string[]): Promise<void> {
    const unread = (): string[] => names.filter((name) => this.inMemory(name) === null);
    if (unread().length === 0) return;
    await this.inTurn(async () =>
      this.store.dispatch(syncActions.shelvesSet(await this.peek(unread()))),
    );
  }

  /** Shelves from memory or storage, leaving the store as it is. */
  async peek(names: string[]): Promise<Record<string, Shelf>> {
    const stored = await this.tools.storage.read<Shelf>(
      names.filter((name) => this.inMemory(name) === null),
    );
    return Object.fromEntries(
      names.map((name) => [name, this.inMemory(name) ?? stored[name] ?? {}]),
    );
  }

  /** Stores the server's records, except where a later revision is already here. */
  merge(changes: Change[]): Promise<void> {
    const arriving: Record<string, Shelf> = {};
    for (const { kind, record } of changes) {
      (arriving[shelfOf(kind, record, this.tools.memberId)] ??= {})[pathOf(kind, record)] = record;
    }
    return this.rewrite(Object.keys(arriving), (shelf, name) => {
      const newer = Object.entries(arriving[name]!).filter(
        ([path, { rev }]) => rev > (shelf[path]?.rev ?? 0),
      );
      return newer.length > 0 ? { ...shelf, ...Object.fromEntries(newer) } : shelf;
    });
  }

  /** `revise` returns the shelf that it was given to leave it alone. */
  rewrite(names: string[], revise: (shelf: Shelf, name: string) => Shelf): Promise<void> {
    return this.inTurn(async () => {
      const revised = Object.entries(await this.peek(names)).flatMap(([name, shelf]) => {
        const next = revise(shelf, name);
        return next === shelf ? [] : [[name, next] as const];
      });
      await this.tools.storage.write(Object.fromEntries(revised));
      const shown = revised.filter(([name]) => this.inMemory(name) !== null);
      if (shown.length > 0) this.store.dispatch(syncActions.shelvesSet(Object.fromEntries(shown)));
    });
  }

  dropStreams(streamIds: string[]): Promise<void> {
    return this.inTurn(async () => {
      const names = this.shelfNames().filter((name) =>
        streamIds.includes(addressOf(name).streamId),
      );
      await this.tools.storage.remove(names);
      this.store.dispatch(syncActions.shelvesDropped(names));
    });
  }

  private inMemory(name: string): Shelf | null | undefined {
    return selectSync(this.store.getState()).shelves[addressOf(name).kind]?.[name];
  }
}
