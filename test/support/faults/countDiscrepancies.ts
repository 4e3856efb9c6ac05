import { isDeepStrictEqual } from 'node:util';

import { networks, openDevice } from '../device';

async function syncWithoutFaults(device) {
  device.storage.beforeChange = () => {};
  device.network = networks.up;
  let syncError;
  do {
    syncError = await device.exchange();
  } while (syncError);
}

async function readRecordsByKey({ sync }) {
  const records = [...(await sync.read('task')), ...(await sync.read('assessment'))];
  return new Map(records.map((record) => [record.id ?? record.day, record]));
}

/** Syncs `devices`, then compares them and `expectedTitles`, by task id, with the server. */
export async function countDiscrepancies(backend, member, devices, expectedTitles) {
  // The first round pushes every outbox, and the second pulls the other devices' writes.
  for (const device of [...devices, ...devices]) await syncWithoutFaults(device);
  const newDevice = await openDevice(backend.url, member);
  await newDevice.exchange();
  const serverRecords = await readRecordsByKey(newDevice);
  const deviceRecords = await Promise.all(devices.map(readRecordsByKey));
  const taskRows = await backend.sql('select id from tasks where user_id = $1', [member.id]);
  const lostTasks = [...expectedTitles].filter(
    ([id, title]) => (serverRecords.get(id)?.title ?? null) !== title,
  );

  return {
    lost: lostTasks.length,
    doubled: taskRows.length - expectedTitles.size,
    unsent: devices.flatMap((device) => device.outbox()).length,
    disagreeing: deviceRecords.filter((records) => !isDeepStrictEqual(records, serverRecords))
      .length,
  };
}
