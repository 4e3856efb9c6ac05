import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';

import { daysAgo, scoresOf } from '../callers';
import { startServerProcess } from '../serverProcess';
import { countDiscrepancies } from './countDiscrepancies';
import { openFaultyDevice } from './faultyDevice';
import { createRandom } from './random';

const DEVICE_COUNT = 3;
const CONTENDED_DAY_COUNT = 120;
const SERVER_FAULTS_PER_KILL = 4;
const APPLICATION_NAME = 'fault-simulation';

/**
 * Resolves to whether the write was saved locally. All devices write the same assessment days. Each
 * has its own `taskIds`, so a task's last saved title is its expected one.
 */
async function writeRandomRecord(device, { petId, getRandomInt, taskIds, expectedTitles }) {
  if (getRandomInt(3) === 0) {
    const day = daysAgo(1 + getRandomInt(CONTENDED_DAY_COUNT));
    const scores = scoresOf(getRandomInt(11));
    return device.tryAction(() => device.sync.save('assessment', { petId, day, scores }));
  }
  if (taskIds.length === 0 || getRandomInt(2) === 0) taskIds.push(randomUUID());
  const id = taskIds.at(-1 - getRandomInt(Math.min(taskIds.length, 5)));
  const title = getRandomInt(8) === 0 ? null : `Task ${getRandomInt(1_000_000)}`;
  const isSaved = await device.tryAction(() =>
    title
      ? device.sync.save('task', { id, title, remind: false, done: false })
      : device.sync.remove('task', { id }),
  );
  if (isSaved) expectedTitles.set(id, title);
  return isSaved;
}

/** Saves `writeCount` writes on several devices while the app, network, server and database fail. */
export async function runFaultSimulation(backend, { writeCount, killCount, seed }) {
  const member = await backend.member();
  const { id: petId } = await member.addPet();
  const environment = { ...backend.environment, PGAPPNAME: APPLICATION_NAME };
  let server = await startServerProcess(environment);
  const { url, port } = server;
  const faultCounts = { serverKills: 0, databaseDisconnects: 0, networkFaults: 0, appRestarts: 0 };
  const expectedTitles = new Map();
  const writesPerServerFault = Math.floor(writeCount / (killCount + 1) / SERVER_FAULTS_PER_KILL);
  const randomPeriod = writeCount * 4;
  const runSerially = pLimit(1);
  let savedCount = 0;

  async function injectServerFault(faultNumber) {
    if (faultNumber % SERVER_FAULTS_PER_KILL !== 0) {
      faultCounts.databaseDisconnects += 1;
      await backend.sql(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = $1`,
        [APPLICATION_NAME],
      );
    } else if (faultCounts.serverKills < killCount) {
      faultCounts.serverKills += 1;
      await server.stop('SIGKILL');
      server = await startServerProcess({ ...environment, PORT: port });
    }
  }

  async function runWriteLoop(device, index) {
    const getRandomInt = createRandom(seed + DEVICE_COUNT + index, randomPeriod);
    const state = { petId, expectedTitles, taskIds: [], getRandomInt };
    while (savedCount < writeCount) {
      if (await writeRandomRecord(device, state)) {
        savedCount += 1;
        const faultNumber = savedCount / writesPerServerFault;
        if (Number.isInteger(faultNumber)) await runSerially(injectServerFault, faultNumber);
      }
      if (getRandomInt(5) === 0) await device.tryAction(device.exchange);
    }
  }

  try {
    const devices = await Promise.all(
      Array.from({ length: DEVICE_COUNT }, (_, index) =>
        openFaultyDevice(url, member, createRandom(seed + index, randomPeriod), faultCounts),
      ),
    );
    await Promise.all(devices.map(runWriteLoop));
    const discrepancies = await countDiscrepancies(backend, member, devices, expectedTitles);
    return { savedCount, faultCounts, discrepancies };
  } finally {
    await server.stop();
  }
}
