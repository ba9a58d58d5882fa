import { writeBackup } from '../services/backup.js';

async function runBackup(dependencies, outputDirectory) {
  await writeBackup(dependencies, outputDirectory);
  console.log(`The database and the stored files are in ${outputDirectory}.`);
}

export function addBackupCommand(program, createAction) {
  program
    .command('backup <directory>')
    .description('copy the database and the stored files to a new directory; the server can keep running')
    .action(createAction(runBackup));
}
