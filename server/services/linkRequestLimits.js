import { createRateLimit, getNetworkKey } from './rateLimits.js';

const WINDOW_SECONDS = 3600;
const MAX_ADDRESS_REQUEST_COUNT = 5;

/** Creates the hourly limits, per address and per network, of a form that e-mails a link. */
export function createLinkRequestLimits(database, { name, maxNetworkRequestCount }) {
  const createLimit = (scope, maxCount) =>
    createRateLimit(database, { name: `${name}_${scope}`, maxCount, windowSeconds: WINDOW_SECONDS });
  const addressLimit = createLimit('address', MAX_ADDRESS_REQUEST_COUNT);
  const networkLimit = createLimit('network', maxNetworkRequestCount);

  return {
    /** Counts a request, or throws `rate_limited`. */
    async recordRequest({ email, ipAddress }) {
      const networkKey = getNetworkKey(ipAddress);
      await networkLimit.assertBelowLimit(networkKey);
      // A refused request is not counted for the network, so that one person cannot use up its limit.
      if (!(await addressLimit.recordEvent(email))) await addressLimit.assertBelowLimit(email);
      await networkLimit.recordEvent(networkKey);
    },
    clearRequests: addressLimit.clearEvents,
  };
}
