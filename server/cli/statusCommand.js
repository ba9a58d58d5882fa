import { getOperatorStatus } from '../services/providerStatus.js';
import { formatStatus } from './formatStatus.js';

async function runStatus(dependencies) {
  const status = await getOperatorStatus(dependencies);
  console.log(formatStatus(status, dependencies.config.providerTimeZone));
  if (!status.isHealthy) process.exitCode = 1;
}

export function addStatusCommand(program, createAction) {
  program
    .command('status')
    .description('show imports, e-mail and what reaches nobody; exit with status 1 on a problem')
    .action(createAction(runStatus));
}
