import { KIND_NAMES } from '@sunpatch/rules/sync/kinds';

import type { MemberStorage } from '@/services/storage/MemberStorage';

type Position = {
  /** Names this device to the server, which then knows that it saw its own earlier writes. */
  writerId: string;
  epoch: string | null;
  /** The revision held, by stream. */
  revisions: Record<string, number>;
  /** The kinds that the release which pulled those revisions could store. */
  kinds: string[];
  /** The server's clock less this device's, in milliseconds. */
  clockOffset: number;
  /** The server was restored, and this device has yet to work out what it lacks. */
  recovering: boolean;
  lastSyncedAt: string | null;
};

const NAME = 'cursor';

/** Where this device stands with the server. */
export class Cursor {
  private readonly storage: MemberStorage;
  at: Readonly<Position>;

  constructor(storage: MemberStorage, writerId: string) {
    this.storage = storage;
    this.at = {
      writerId,
      epoch: null,
      revisions: {},
      kinds: KIND_NAMES,
      clockOffset: 0,
      recovering: false,
      lastSyncedAt: null,
    };
  }

  async load(): Promise<void> {
    const stored = (await this.storage.read<Position>([NAME]))[NAME];
    if (!stored) return;
    // An older release skipped the kinds it didn't know, so they are fetched from the start.
    const knewAll = KIND_NAMES.every((kind) => stored.kinds.includes(kind));
    this.at = knewAll ? stored : { ...stored, kinds: KIND_NAMES, revisions: {} };
  }

  async move(change: Partial<Position>): Promise<void> {
    await this.storage.write({ [NAME]: { ...this.at, ...change } });
    this.at = { ...this.at, ...change };
  }

  /** Stored with the next move. */
  noteServerTime(serverTime: string): void {
    this.at = { ...this.at, clockOffset: Date.parse(serverTime) - Date.now() };
  }

  /** A moment on this device's clock as the server's clock had it, and later than `previous`. */
  stamp(madeAt: number, previous?: string): string {
    const corrected = Math.min(madeAt, Date.now()) + this.at.clockOffset;
    return new Date(Math.max(corrected, previous ? Date.parse(previous) + 1 : 0)).toISOString();
  }
}
