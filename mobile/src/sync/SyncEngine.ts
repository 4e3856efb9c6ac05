import type { Refusal } from '@sunpatch/rules/refusals';
import type { ContentOf, KeyOf, KindName } from '@sunpatch/rules/sync/kinds';
import pLimit from 'p-limit';

import { sessionSlice } from '@/services/session/sessionSlice';
import type { MemberStore, MemberTools } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

import { Cursor } from './Cursor';
import { LocalCopy } from './LocalCopy';
import { Outbox } from './Outbox';
import { Pacer } from './Pacer';
import { dropStreams, pullChanges } from './pull';
import { pushOutbox } from './push';
import { queueWrite } from './queueWrite';
import type { SaveOptions } from './queueWrite';
import { selectRecords, selectUnreadShelves } from './selectors';
import type { Scope } from './shelves';
import { syncActions } from './slice';
import type { OutboxEntry, Saved } from './types';
import type { Workings } from './workings';

/** The one way that a member's private records are read from storage, changed and synced. */
export class SyncEngine {
  private readonly workings: Workings;
  private readonly inTurn = pLimit(1);
  readonly pacer = new Pacer(() => this.exchange());

  constructor(store: MemberStore, tools: MemberTools, newWriterId: string) {
    this.workings = {
      ...tools,
      store,
      cursor: new Cursor(tools.storage, newWriterId),
      copy: new LocalCopy(store, tools),
      outbox: new Outbox(store, tools.storage),
    };
  }

  get epoch(): string | null {
    return this.workings.cursor.at.epoch;
  }

  async open(storedNames: string[]): Promise<void> {
    const { store, cursor, copy, outbox } = this.workings;
    await Promise.all([cursor.load(), copy.open(storedNames), outbox.open(storedNames)]);
    store.dispatch(syncActions.caughtUp(cursor.at.lastSyncedAt));
  }

  /**
   * Saves a whole record, and resolves once it is in the device's storage. It never waits on the
   * network. Fields beyond the key and content are ignored, so `{ ...record, done: true }` works.
   */
  async save<Kind extends KindName>(
    kind: Kind,
    record: KeyOf<Kind> & ContentOf<Kind>,
    options?: SaveOptions,
  ): Promise<void> {
    await queueWrite(this.workings, kind, record, record, options);
    this.syncSoon();
  }

  async remove<Kind extends KindName>(kind: Kind, key: KeyOf<Kind>): Promise<void> {
    await queueWrite(this.workings, kind, key, null);
    this.syncSoon();
  }

  /** The records in scope, first reading any that are still only in storage. */
  async read<Kind extends KindName>(
    kind: Kind,
    scope: Scope = {},
  ): Promise<readonly Saved<Kind>[]> {
    const { store, copy } = this.workings;
    await copy.load(selectUnreadShelves(store.getState(), kind, scope));
    return selectRecords(store.getState(), kind, scope);
  }

  async retry(entries: readonly OutboxEntry[]): Promise<void> {
    await this.workings.outbox.amend(entries, { refusal: undefined });
    this.syncSoon();
  }

  discard(entries: readonly OutboxEntry[]): Promise<void> {
    return this.workings.outbox.drop(entries);
  }

  /**
   * Gives up a pet, by deleting it or by leaving its circle: `DELETE path`, which needs a
   * connection, and then everything of the pet goes from this device, unsent entries too.
   */
  async giveUpPet(petId: string, path: string): Promise<void> {
    const { client, outbox } = this.workings;
    await this.inTurn(async () => {
      await client.delete(path);
      await outbox.drop(
        outbox.entries().filter(({ key, content }) => (key.petId ?? content?.petId) === petId),
      );
      await dropStreams(this.workings, [petId]);
    });
    this.syncSoon();
  }

  syncSoon(): void {
    this.pacer.wake();
  }

  /** Pushes, then pulls. Resolves to what went wrong, if anything did. */
  exchange(): Promise<Refusal | null> {
    const { store } = this.workings;
    return this.inTurn(async () => {
      if (store.getState().session.expired) return null;
      const trouble = await this.pushAndPull().then(() => null, refusalOf);
      store.dispatch(sessionSlice.actions.reached(trouble?.code !== 'unreachable'));
      store.dispatch(syncActions.exchangeEnded(trouble?.toJSON() ?? null));
      return trouble;
    });
  }

  private async pushAndPull(): Promise<void> {
    const { store, outbox } = this.workings;
    const pushTrouble = await pushOutbox(this.workings).then(() => null, refusalOf);
    if (pushTrouble && pushTrouble.code !== 'server_fault') throw pushTrouble;
    await pullChanges(this.workings);
    if (pushTrouble) throw pushTrouble;

    // A pull can free entries: it tells of a lifted suspension, or of a restore.
    if (!store.getState().session.profile.suspended) {
      await outbox.amend(
        outbox.entries().filter(({ refusal }) => refusal?.code === 'suspended'),
        { refusal: undefined },
      );
    }
    await pushOutbox(this.workings);
  }
}
