import { FEATURES } from '@sunpatch/server/features/index';
import { startJobs } from '@sunpatch/server/jobs';
import { listen } from '@sunpatch/server/listen';
import { createLog, rootFault } from '@sunpatch/server/log';
import { openParts } from '@sunpatch/server/openParts';
import { readSettings } from '@sunpatch/server/settings';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';

import { SAMPLE_MEMBERS, seedSamples } from '../samples';
import { DEV_DATABASE_URL, ensureDatabase } from './databases';
import { startInbox } from './inbox';

const API_PORT = process.env.PORT || '3000';
const APP_PORT = process.env.APP_PORT || '8081';
const DEV_FOLDER = fileURLToPath(new URL('..', import.meta.url));

async function assertPortIsFree(port: string, setting: string): Promise<void> {
  const probe = createServer().listen(Number(port));
  await once(probe, 'listening').catch(() => {
    throw new Error(`port ${port} is taken. Stop what is using it, or set ${setting} to another.`);
  });
  await once(probe.close(), 'close');
}

async function startApi(): Promise<void> {
  await ensureDatabase(DEV_DATABASE_URL);
  const inbox = await startInbox(({ to, code, mail }) =>
    console.log(
      code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${mail.subject}\n${mail.text}`,
    ),
  );
  const settings = readSettings({
    AUTH_SECRET: 'for local development only, never a real server',
    MAIL_FROM: 'Sunpatch <hello@sunpatch.test>',
    MEDIA_DIR: `${DEV_FOLDER}.media`,
    ALLOWED_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
    // A phone on the same network has to reach it.
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: inbox.url,
    PORT: API_PORT,
  });
  const parts = await openParts(settings, createLog(settings.LOG_LEVEL));
  await listen(parts);
  await seedSamples(parts);
  await startJobs(parts, FEATURES);
}

function startExpo(): void {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', APP_PORT], {
    cwd: DEV_FOLDER,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: API_PORT,
    },
  });
  expo.once('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

function printInstructions(): void {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  console.log(`\nIn a browser:  http://localhost:${APP_PORT}`);
  if (lanInterface) {
    const expoGoUrl = `exp://${lanInterface.address}:${APP_PORT}`;
    console.log(`On a phone:    ${expoGoUrl} in Expo Go, on the same network`);
    // Expo Go on an iPhone rejects the anonymous manifest that Expo CLI serves in offline mode.
    console.log('               For an iPhone, log in to one account in Expo Go and with');
    console.log('               `npx expo login`, then run `EXPO_OFFLINE=0 npm run dev`.');
  }
  console.log('\nSign in with any address, or as a sample member. Codes appear here.');
  for (const { email, about } of Object.values(SAMPLE_MEMBERS))
    console.log(`  ${email.padEnd(22)} ${about}`);
  console.log();
}

try {
  await assertPortIsFree(API_PORT, 'PORT');
  await assertPortIsFree(APP_PORT, 'APP_PORT');
  await startApi();
  printInstructions();
  startExpo();
} catch (error) {
  console.error(`Sunpatch could not start: ${rootFault(error).message}`);
  process.exit(1);
}
