import { createApiKey, revokeApiKey } from '../services/apiKeys.js';

async function runCreateApiKey({ database }, name) {
  console.log(`The API key "${name}" is shown only once:\n${await createApiKey(database, name)}`);
}

async function runRevokeApiKey({ database }, name) {
  await revokeApiKey(database, name);
  console.log(`Revoked the API key "${name}".`);
}

export function addApiKeyCommands(program, createAction) {
  program
    .command('create-api-key <name>')
    .description('create a key for /admin')
    .action(createAction(runCreateApiKey));
  program.command('revoke-api-key <name>').description('revoke a key').action(createAction(runRevokeApiKey));
}
