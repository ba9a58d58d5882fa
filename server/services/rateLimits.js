import { hash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

/** Returns the rate limit key of `ipAddress`. One IPv6 subscriber controls a whole /64 network. */
export function getNetworkKey(ipAddress) {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Creates a counter, shared by all server processes, that allows `maxCount` events per key and window. */
export function createRateLimit(database, { name, maxCount, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limit',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
  // Keys contain e-mail and IP addresses, which the table must not hold.
  const hashKey = (key) => hash('sha256', key, 'base64url');

  const addEvents = async (key, eventCount) =>
    (await limiter.penalty(hashKey(key), eventCount)).consumedPoints;

  return {
    /** Returns the number of events of `key`, or throws `rate_limited` when it has reached `maxCount`. */
    async assertBelowLimit(key) {
      const state = await limiter.get(hashKey(key));
      if (state?.remainingPoints === 0) {
        throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(state.msBeforeNext / 1000) });
      }
      return state?.consumedPoints ?? 0;
    },
    /** Adds `eventCount`, which may be negative, to the events of `key` and returns their number. */
    addEvents,
    clearEvents: (key) => limiter.delete(hashKey(key)),
    /** Counts one event for `key` and returns whether it is within the limit. */
    recordEvent: async (key) => (await addEvents(key, 1)) <= maxCount,
  };
}
