import { Command } from 'commander';
import { createLogger } from '../logger.js';
import { openDependencies } from '../openDependencies.js';
import { addApiKeyCommands } from './apiKeyCommands.js';
import { addBackupCommand } from './backupCommand.js';
import { addCertificateCommand } from './certificateCommand.js';
import { addImportCommand } from './importCommand.js';
import { addInviteCommand } from './inviteCommand.js';
import { addMessageCommand } from './messageCommand.js';
import { addParticipantCommands } from './participantCommands.js';
import { addReportCommands } from './reportCommands.js';
import { addStaffCommands } from './staffCommands.js';
import { addStatusCommand } from './statusCommand.js';

/** Runs the command in `process.argv`. `loadConfig` is called only by commands, so help needs no settings. */
export async function runCli(loadConfig) {
  const createAction =
    (runCommand) =>
    async (...commandArguments) => {
      const config = loadConfig();
      // npm runs scripts in the project root, but path arguments are relative to the operator's directory.
      process.chdir(process.env.INIT_CWD ?? '.');
      const dependencies = await openDependencies({ config, logger: createLogger('error', process.stderr) });
      try {
        await runCommand(dependencies, ...commandArguments);
      } finally {
        await dependencies.database.close();
      }
    };

  const program = new Command('npm run admin --')
    .description("The provider's command line.")
    .showHelpAfterError();
  for (const addCommands of [
    addImportCommand,
    addCertificateCommand,
    addMessageCommand,
    addStatusCommand,
    addReportCommands,
    addInviteCommand,
    addParticipantCommands,
    addStaffCommands,
    addApiKeyCommands,
    addBackupCommand,
  ]) {
    addCommands(program, createAction);
  }
  await program.parseAsync();
}
