import { execFileSync } from 'node:child_process';

import { APP_FOLDER } from './appServer';

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', APP_FOLDER], {
  cwd: new URL('../../dev', import.meta.url),
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
