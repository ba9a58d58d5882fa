import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createTemporaryDirectory } from './temporaryFiles.js';
import { waitUntil } from './waitUntil.js';

// A server under benchmark load logs far more than is worth keeping.
const MAX_OUTPUT_LENGTH = 1_000_000;

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');

// A failed test must not leave its processes running.
const startedChildren = [];
process.on('exit', () => startedChildren.forEach((child) => child.kill('SIGKILL')));

/** Starts `scriptPath` with only `environment`, in an empty directory so that no .env is read. */
export function startScript(scriptPath, scriptArguments, environment) {
  const child = spawn(process.execPath, [path.join(PROJECT_DIRECTORY, scriptPath), ...scriptArguments], {
    cwd: createTemporaryDirectory(),
    env: environment,
  });
  startedChildren.push(child);
  const output = { stdout: '', stderr: '' };
  for (const streamName of ['stdout', 'stderr']) {
    child[streamName].setEncoding('utf8').on('data', (text) => {
      if (output[streamName].length < MAX_OUTPUT_LENGTH) output[streamName] += text;
    });
  }
  const completion = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    return completion;
  }
  return { pid: child.pid, output, completion, stopProcess };
}

/** Starts the production server as a process of its own and waits until it listens. */
export async function startServerProcess(environment, scriptPath = 'server/index.js') {
  const script = startScript(scriptPath, [], environment);
  const [, port] = await waitUntil(() => script.output.stdout.match(/"port":(\d+)/));
  return { ...script, url: `http://127.0.0.1:${port}` };
}
