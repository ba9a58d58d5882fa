import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// No downloads, telemetry, LAN discovery or browser launch.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(expoArguments, environment = {}) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: path.join(import.meta.dirname, '../..'),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(expoArguments, environment) {
  const [exitCode] = await once(spawnExpo(expoArguments, environment), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${expoArguments.join(' ')} exited with code ${exitCode}`);
}
