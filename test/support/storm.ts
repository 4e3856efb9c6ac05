// Several devices write while everything that can fail does. Shared by a short test and a long benchmark.
import { integer, sample } from 'fast-check';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { daysAgo, scoresOf } from './callers';
import { networks, openDevice } from './device';
import { startServerProcess } from './serverProcess';

const DEVICES = 3;
const SHARED_DAYS = 120;

function dice(seed, count) {
  const rolls = sample(integer({ min: 0, max: 999_999 }), { seed, numRuns: count, unbiased: true });
  let next = 0;
  return (sides) => rolls[next++ % count] % sides;
}

/** A device whose app dies between storage writes, and whose requests are lost and repeated. */
async function openUnluckyDevice(url, member, roll, faults) {
  const device = await openDevice(url, member);
  await device.exchange();
  let dead = false;
  let echo;

  device.storage.beforeChange = () => {
    dead ||= roll(60) === 0;
    if (dead) throw new Error('The app was closed');
  };
  device.network = async (request, send) => {
    const luck = roll(30);
    if (luck > 2) return send();
    faults.replies += 1;
    if (luck === 0) return networks.down();
    if (luck === 1) return networks.losesReplies(request, send);
    await Promise.allSettled([echo?.(), send()]);
    echo = send;
    return send();
  };

  /** Resolves to whether `act` finished, reopening the app if it died. */
  device.attempt = async (act) => {
    const [{ status }] = await Promise.allSettled([act()]);
    if (dead) {
      faults.restarts += 1;
      dead = false;
      await device.restart();
    }
    return status === 'fulfilled';
  };
  return device;
}

/** Each device has tasks of its own, whose last saved state must stand, and all fight over the same days. */
async function writeOnce(device, { petId, roll, ownIds, expected }) {
  if (roll(3) === 0) {
    const entry = { petId, day: daysAgo(1 + roll(SHARED_DAYS)), scores: scoresOf(roll(11)) };
    return device.attempt(() => device.sync.save('assessment', entry));
  }
  if (ownIds.length === 0 || roll(2) === 0) ownIds.push(randomUUID());
  const id = ownIds.at(-1 - roll(Math.min(ownIds.length, 5)));
  const title = roll(8) === 0 ? null : `Task ${roll(1_000_000)}`;
  const saved = await device.attempt(() =>
    title
      ? device.sync.save('task', { id, title, remind: false, done: false })
      : device.sync.remove('task', { id }),
  );
  if (saved) expected.set(id, title);
  return saved;
}

async function tally(backend, member, devices, expected) {
  for (const device of [...devices, ...devices]) {
    device.storage.beforeChange = () => {};
    device.network = networks.up;
    while (await device.exchange());
  }
  const fresh = await openDevice(backend.url, member);
  await fresh.exchange();
  const held = async ({ sync }) =>
    new Map(
      [...(await sync.read('task')), ...(await sync.read('assessment'))].map((record) => [
        record.id ?? record.day,
        record,
      ]),
    );
  const onServer = await held(fresh);
  const rows = await backend.sql('select id from tasks where user_id = $1', [member.id]);

  return {
    lost: [...expected].filter(([id, title]) => (onServer.get(id)?.title ?? null) !== title).length,
    doubled: rows.length - expected.size,
    unsent: devices.flatMap((device) => device.outbox()).length,
    disagreeing: (await Promise.all(devices.map(held))).filter(
      (records) => !isDeepStrictEqual(records, onServer),
    ).length,
  };
}

export async function weatherStorm(backend, { writes, kills, seed }) {
  const member = await backend.member();
  const { id: petId } = await member.addPet();
  const environment = { ...backend.environment, PGAPPNAME: 'storm' };
  let server = await startServerProcess(environment);
  const { url, port } = server;
  const faults = { kills: 0, cuts: 0, replies: 0, restarts: 0 };
  const expected = new Map();
  const stretch = Math.floor(writes / (kills + 1) / 4);
  let saved = 0;
  let reviving = Promise.resolve();

  async function strikeServer(turn) {
    if (turn % 4 !== 0) {
      faults.cuts += 1;
      await backend.sql(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'storm'`,
      );
    } else if (faults.kills < kills) {
      faults.kills += 1;
      await server.stop('SIGKILL');
      server = await startServerProcess({ ...environment, PORT: port });
    }
  }

  async function live(device, index) {
    const work = { petId, expected, ownIds: [], roll: dice(seed + DEVICES + index, writes * 4) };
    while (saved < writes) {
      if ((await writeOnce(device, work)) && ++saved % stretch === 0) {
        const turn = saved / stretch;
        await (reviving = reviving.then(() => strikeServer(turn)));
      }
      if (work.roll(5) === 0) await device.attempt(device.exchange);
    }
  }

  try {
    const opening = Array.from({ length: DEVICES }, (_, index) =>
      openUnluckyDevice(url, member, dice(seed + index, writes * 4), faults),
    );
    const devices = await Promise.all(opening);
    await Promise.all(devices.map(live));
    return { saved, faults, ...(await tally(backend, member, devices, expected)) };
  } finally {
    await server.stop();
  }
}
