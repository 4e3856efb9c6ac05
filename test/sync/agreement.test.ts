import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  nat,
  oneof,
  record,
} from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { selectRecord } from '@/sync';

import { startBackend } from '../support/backend';
import { daysAgo, scoresOf } from '../support/callers';
import { networks, openDevice } from '../support/device';

const backend = await startBackend();
afterAll(backend.stop);

const who = nat(1);
const day = constantFrom(daysAgo(1), daysAgo(2), daysAgo(200));
const step = oneof(
  { weight: 4, arbitrary: record({ act: constant('edit'), who, day, score: nat(10) }) },
  { weight: 1, arbitrary: record({ act: constant('delete'), who, day }) },
  {
    weight: 4,
    arbitrary: record({
      act: constant('sync'),
      who,
      network: constantFrom('up', 'up', 'down', 'losesReplies'),
    }),
  },
  { weight: 1, arbitrary: record({ act: constant('restart'), who }) },
);

const byDay = (records) => records.toSorted((a, b) => a.day.localeCompare(b.day));

/** Returns the notes that nobody chose to replace, on days that nobody deleted. */
async function play(devices, petId, steps) {
  const standing = new Map();
  for (const [index, { act, who, day, score, network }] of steps.entries()) {
    const device = devices[who];
    if (act === 'restart') await device.restart();
    if (act === 'delete') await device.sync.remove('assessment', { petId, day });
    if (act === 'sync') {
      device.network = networks[network];
      await device.exchange();
    }
    if (act === 'edit') {
      await device.sync.read('assessment');
      standing.delete(selectRecord(device.store.getState(), 'assessment', { petId, day })?.note);
      standing.set(`Note ${index}`, day);
      await device.sync.save('assessment', {
        petId,
        day,
        scores: scoresOf(score),
        note: `Note ${index}`,
      });
    }
  }
  const deleted = steps.filter(({ act }) => act === 'delete').map(({ day }) => day);
  return [...standing].filter(([, day]) => !deleted.includes(day)).map(([note]) => note);
}

test('two devices and the server agree after any mix of edits, deletes, lost replies and restarts', async () => {
  const member = await backend.member();
  await assert(
    asyncProperty(array(step, { minLength: 5, maxLength: 30, size: 'max' }), async (steps) => {
      const { id: petId } = await member.addPet();
      const devices = [
        await openDevice(backend.url, member),
        await openDevice(backend.url, member),
      ];
      for (const device of devices) await device.exchange();

      const unreplaced = await play(devices, petId, steps);
      for (const device of [...devices, ...devices]) {
        device.network = networks.up;
        await device.exchange();
      }

      const { items } = (await member.get(`/pets/${petId}/assessments`)).body;
      for (const device of devices) {
        expect(device.outbox()).toEqual([]);
        expect(byDay(await device.sync.read('assessment'))).toEqual(items);
      }
      const kept = items.flatMap(({ note, otherVersions }) => [
        note,
        ...otherVersions.map(({ text }) => text),
      ]);
      expect(kept).toEqual(expect.arrayContaining(unreplaced));
      await member.delete(`/pets/${petId}`);
    }),
    { seed: 3, numRuns: 60 },
  );
});
