import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

/** The native projects' settings as a prebuild would write them. */
async function readReleaseConfig(address) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: new URL('../../mobile', import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SUNPATCH_API_URL: address },
    },
  );
  return JSON.parse(stdout);
}

test.each(['', 'http://sunpatch.example', 'https://sunpatch.example/api'])(
  'a release can’t be built for the address “%s”',
  async (address) => {
    await expect(readReleaseConfig(address)).rejects.toMatchObject({ code: 1 });
  },
);

test('the release asks only for the network, photos and vibration, and has no backups', async () => {
  const { extra, ios, android } = await readReleaseConfig(' HTTPS://Sunpatch.Example/ ');

  expect(extra.apiUrl).toBe('https://sunpatch.example');
  expect(android.allowBackup).toBe(false);
  expect(android.permissions.map((name) => name.split('.').at(-1)).sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
});
