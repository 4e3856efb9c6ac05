import { randomUUID } from 'node:crypto';
import { getAdapter } from 'axios';

import { openMember } from '@/providers/openMember';
import { selectOutbox } from '@/sync';

/** AsyncStorage as Android has it: a value over 2 MB can't be kept. `beforeChange` may throw. */
export function memoryStorage() {
  const values = new Map();
  const storage = {
    values,
    beforeChange: () => {},
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(pairs) {
      storage.beforeChange();
      if (pairs.some(([, value]) => Buffer.byteLength(value) > 2 * 1024 * 1024))
        throw new Error('Row too big');
      for (const [key, value] of pairs) values.set(key, value);
    },
    async multiRemove(keys) {
      storage.beforeChange();
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}

/**
 * The app's real store and sync engine, without screens, against a real server. It syncs only when
 * asked. Replace `network` to interfere: it gets each request and a function that sends it.
 */
export async function openDevice(apiUrl, member, storage = memoryStorage()) {
  const http = getAdapter('http');
  const device = {
    storage,
    network: (_request, send) => send(),
    exchange: () => device.sync.exchange(),
    outbox: () => selectOutbox(device.store.getState()),
    async restart({ token, profile } = device.session) {
      device.close?.();
      device.session = { token, profile };
      Object.assign(
        device,
        await openMember({ apiUrl, storage, newId: randomUUID }, device.session),
      );
      device.tools.client.defaults.proxy = false;
      device.tools.client.defaults.adapter = async (request) =>
        device.network(request, () => http(request));
      return device;
    },
  };
  return device.restart(member);
}

export const networks = {
  up: (_request, send) => send(),
  down: () => Promise.reject(new Error('No network')),
  losesReplies: (_request, send) => send().finally(networks.down),
};
