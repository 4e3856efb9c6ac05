import type { Profile } from '@sunpatch/rules/accounts/profile';
import type { SignedIn } from '@sunpatch/rules/accounts/signIn';

import type { DeviceServices } from '@/services/device/DeviceServices';
import { MemberStorage, STORAGE_ROOT } from '@/services/storage/MemberStorage';

/** With no token, the member still has their records and is asked to sign in again. */
export type StoredSession = { token: string | null; profile: Profile };

const MEMBER_KEY = `${STORAGE_ROOT}member`;

export const PROFILE_NAME = 'profile';

async function readMemberId({ storage }: DeviceServices): Promise<string | null> {
  const [pair] = await storage.multiGet([MEMBER_KEY]);
  return pair?.[1] ?? null;
}

/** Leaves nothing of any member on the device. */
export async function eraseDevice(device: DeviceServices): Promise<void> {
  const { storage } = device;
  // First, so that if the app is closed halfway, the next launch finishes the job.
  await storage.multiRemove([MEMBER_KEY]);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(STORAGE_ROOT));
  await Promise.all([
    keys.length > 0 && storage.multiRemove(keys),
    device.tokens.erase(),
    device.files.erase(),
    device.photoShelf.erase(),
    device.push?.scheduleLocal([], { withdrawShown: true }),
  ]);
}

/** A token alone is no session: iOS keeps one through a reinstall, with none of the records. */
export async function readSession(device: DeviceServices): Promise<StoredSession | null> {
  const memberId = await readMemberId(device);
  if (!memberId) {
    await eraseDevice(device);
    return null;
  }
  const [stored, token] = await Promise.all([
    new MemberStorage(device.storage, memberId).read<Profile>([PROFILE_NAME]),
    device.tokens.read(),
  ]);
  const profile = stored[PROFILE_NAME];
  return profile ? { profile, token } : null;
}

export async function writeSession(
  device: DeviceServices,
  { token, profile }: SignedIn,
): Promise<void> {
  if ((await readMemberId(device)) !== profile.id) await eraseDevice(device);
  await device.tokens.write(token);
  await new MemberStorage(device.storage, profile.id).write({ [PROFILE_NAME]: profile });
  await device.storage.multiSet([[MEMBER_KEY, profile.id]]);
}
