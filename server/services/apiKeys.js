import { ApiError, OperatorError } from '../errors.js';
import { deleteApiKey, findApiKey, insertApiKey, listApiKeyNames } from '../queries/apiKeys.js';
import { generateToken, hashToken } from './tokens.js';

export async function createApiKey(database, name) {
  // The prefix makes a leaked key recognisable, and keeps a shell from reading it as an option.
  const apiKey = `courseday_${generateToken()}`;
  if (await insertApiKey(database, name, hashToken(apiKey))) return apiKey;
  throw new OperatorError(`An API key named "${name}" already exists. Revoke it or choose another name.`);
}

export async function revokeApiKey(database, name) {
  if (await deleteApiKey(database, name)) return;
  const existingNames = (await listApiKeyNames(database)).join(', ') || 'none';
  throw new OperatorError(`No API key is named "${name}". Existing keys: ${existingNames}.`);
}

export async function authenticateApiKey(database, apiKey) {
  const keyRecord = apiKey && (await findApiKey(database, hashToken(apiKey)));
  if (!keyRecord) throw new ApiError('invalid_api_key');
  return keyRecord;
}
