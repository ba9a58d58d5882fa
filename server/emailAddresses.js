import { domainToUnicode } from 'node:url';
import { normaliseEmail } from '../utils/domain/credentials.js';

const ENCODED_LABEL_PATTERN = /(?<=[@.])xn--[a-z\d-]+(?=[^@]*$)/g;

/** Returns the spelling under which `email` is stored: normalised, with its domain's `xn--` labels decoded. */
export function canonicaliseEmail(email) {
  return normaliseEmail(email).replace(ENCODED_LABEL_PATTERN, (label) => domainToUnicode(label) || label);
}
