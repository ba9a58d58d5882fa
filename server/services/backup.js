import { execFile } from 'node:child_process';
import { cp, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { OperatorError } from '../errors.js';

const URL_PASSWORD_PATTERN = /(?<=^\w+:\/\/[^:/]*):([^/]*)(?=@)/;

function dumpDatabase(databaseUrl, outputPath) {
  // Other users of the machine can read a process's arguments, but not its environment.
  const password = databaseUrl.match(URL_PASSWORD_PATTERN)?.[1];
  return promisify(execFile)(
    'pg_dump',
    [
      '--no-password',
      '--format=custom',
      `--file=${outputPath}`,
      databaseUrl.replace(URL_PASSWORD_PATTERN, ''),
    ],
    { env: { ...process.env, ...(password && { PGPASSWORD: decodeURIComponent(password) }) } },
  );
}

/** Creates `outputDirectory` with a dump of the database and every file that the dump references. */
export async function writeBackup({ config, storage }, outputDirectory) {
  try {
    await mkdir(path.dirname(outputDirectory), { recursive: true });
    await mkdir(outputDirectory, { mode: 0o700 });
  } catch (error) {
    throw new OperatorError(`${outputDirectory} cannot be created (${error.code}). Name a new directory.`);
  }

  try {
    await storage.runWithoutDeletions(async () => {
      await dumpDatabase(config.databaseUrl, path.join(outputDirectory, 'database.dump'));
      // After a restore, the journals make the server delete the files that the dump does not reference.
      for (const directoryName of ['files', 'journals']) {
        await cp(
          path.join(config.storageDirectory, directoryName),
          path.join(outputDirectory, directoryName),
          {
            recursive: true,
            dereference: true,
            preserveTimestamps: true,
          },
        );
      }
    });
  } catch (error) {
    await rm(outputDirectory, { recursive: true });
    const reason =
      error.syscall === 'spawn pg_dump' ? 'pg_dump is not on PATH' : error.stderr || error.message;
    throw new OperatorError(`No backup was made: ${reason.trim()}`);
  }
}
