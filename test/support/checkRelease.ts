// Exports the iOS and Android release bundles, and fails if either holds development code or is too large.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MOST_BYTES = 8_000_000;
const mobile = new URL('../../mobile/', import.meta.url);
const built = (path) => new URL(`dist/${path}`, mobile);

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
  {
    cwd: mobile,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      SUNPATCH_API_URL: 'https://sunpatch.example',
    },
  },
);

const { fileMetadata } = JSON.parse(readFileSync(built('metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = JSON.parse(readFileSync(built(`${bundle}.map`), 'utf8'));
  const ours = sources.filter((source) => !source.includes('node_modules'));
  const { size } = statSync(built(bundle));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, from ${ours.length} files of our own`,
  );

  assert.ok(
    ours.some((source) => source.endsWith('providers/startApp.tsx')),
    'The source map doesn’t list the app',
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)(dev|test)\//.test(source)),
    [],
    'The release holds development code',
  );
  assert.ok(size < MOST_BYTES, `The ${platform} bundle is over ${MOST_BYTES / 1e6} MB`);
}
