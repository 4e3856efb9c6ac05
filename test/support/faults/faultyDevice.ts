import { networks, openDevice } from '../device';

/** Opens a device that randomly crashes between storage writes, and loses or replays requests. */
export async function openFaultyDevice(url, member, getRandomInt, faultCounts) {
  const device = await openDevice(url, member);
  await device.exchange();
  let hasCrashed = false;
  let sendEarlierRequest;

  device.storage.beforeChange = () => {
    hasCrashed ||= getRandomInt(60) === 0;
    if (hasCrashed) throw new Error('Simulated app crash');
  };

  // Each of the three faults hits one request in 30.
  device.network = async (request, send) => {
    const faultIndex = getRandomInt(30);
    if (faultIndex > 2) return send();
    faultCounts.networkFaults += 1;
    if (faultIndex === 0) return networks.down();
    if (faultIndex === 1) return networks.losesReplies(request, send);
    await Promise.allSettled([sendEarlierRequest?.(), send()]);
    sendEarlierRequest = send;
    return send();
  };

  /** Resolves to whether `action` succeeded. Restarts the app if it crashed. */
  device.tryAction = async (action) => {
    const [{ status }] = await Promise.allSettled([action()]);
    if (hasCrashed) {
      faultCounts.appRestarts += 1;
      hasCrashed = false;
      await device.restart();
    }
    return status === 'fulfilled';
  };
  return device;
}
