import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const FROM_SOURCE = ['--import', 'tsx', 'server/src/main.ts'];
export const BUILT = ['server/dist/main.js'];

/** The server as its own process, to be measured or killed. It announces its port in a line of JSON. */
export async function startServerProcess(environment, nodeArguments = FROM_SOURCE) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('"port"') && resolve(JSON.parse(line).port),
    );
    exited.then(([code]) => reject(new Error(`The server exited with ${code}`)));
  });

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    /** Resident memory in MB on Linux: `VmRSS` now, or `VmHWM` at its highest. */
    memory: (name = 'VmRSS') =>
      new RegExp(`${name}:\\s+(\\d+)`).exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))[1] /
      1024,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}
