import { Refusal } from '@sunpatch/rules/refusals';

import { i18n } from '@/i18n';

/** The part of AsyncStorage that the app uses. Calls take effect in the order they are made. */
export type KeyValueStore = {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

/** The number names the format of everything below it. */
export const STORAGE_ROOT = 'sunpatch/1/';

/** One member's corner of the device's storage, holding JSON. */
export class MemberStorage {
  private readonly store: KeyValueStore;
  private readonly prefix: string;
  private closed = false;

  constructor(store: KeyValueStore, memberId: string) {
    this.store = store;
    this.prefix = `${STORAGE_ROOT}${memberId}/`;
  }

  async names(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** The values that exist, by name. A failed read throws, so it never passes for "nothing". */
  async read<Value>(names: string[]): Promise<Record<string, Value>> {
    const values: Record<string, Value> = {};
    if (names.length === 0) return values;
    const pairs = await this.store.multiGet(names.map((name) => this.prefix + name));
    for (const [key, json] of pairs) {
      if (json !== null) values[key.slice(this.prefix.length)] = JSON.parse(json) as Value;
    }
    return values;
  }

  async write(values: Record<string, unknown>): Promise<void> {
    const pairs = Object.entries(values).map(([name, value]): [string, string] => [
      this.prefix + name,
      JSON.stringify(value),
    ]);
    if (pairs.length > 0) await this.change(() => this.store.multiSet(pairs));
  }

  async remove(names: string[]): Promise<void> {
    if (names.length > 0)
      await this.change(() => this.store.multiRemove(names.map((name) => this.prefix + name)));
  }

  /** After this, a late reply can leave nothing behind. */
  close(): void {
    this.closed = true;
  }

  private async change(apply: () => Promise<void>): Promise<void> {
    if (this.closed) throw new Refusal('signed_out', i18n.t('sync.signedOut'));
    await apply().catch(() => {
      throw new Refusal('device_full', i18n.t('common.deviceFull'));
    });
  }
}
