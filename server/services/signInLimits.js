import { createRateLimit, getNetworkKey } from './rateLimits.js';

export const WINDOW_SECONDS = 15 * 60;

/** Creates `getAttemptLimits({ email, ipAddress, passwordHash })`, which returns the limits of one attempt. */
export function createSignInLimits(database) {
  const createLimit = (name, maxCount) =>
    createRateLimit(database, { name, maxCount, windowSeconds: WINDOW_SECONDS });
  const accountFailureLimit = createLimit('sign_in_account', 10);
  // Many people on one Wi-Fi cause many failures, but only password spraying causes them at this many addresses.
  const networkAddressLimit = createLimit('sign_in_network_addresses', 500);
  const networkFailureLimit = createLimit('sign_in_network', 2000);

  return function getAttemptLimits({ email, ipAddress, passwordHash }) {
    const networkKey = getNetworkKey(ipAddress);
    // The network is in the key so that failures elsewhere cannot lock the account, and the password hash
    // so that choosing a new password ends a lockout.
    const accountKey = `${networkKey} ${email} ${passwordHash}`;

    return {
      assertAccountBelowLimit: () => accountFailureLimit.assertBelowLimit(accountKey),
      assertNetworkBelowLimits: () =>
        Promise.all(
          [networkAddressLimit, networkFailureLimit].map((limit) => limit.assertBelowLimit(networkKey)),
        ),
      async recordFailure() {
        const failureCount = await accountFailureLimit.addEvents(accountKey, 1);
        await networkFailureLimit.addEvents(networkKey, 1);
        if (failureCount === 1) await networkAddressLimit.addEvents(networkKey, 1);
      },
      /** Stops counting the account's `failureCount` failures, which the correct password shows to be typing errors. */
      async clearFailures(failureCount) {
        if (failureCount === 0 || !(await accountFailureLimit.clearEvents(accountKey))) return;
        await networkFailureLimit.addEvents(networkKey, -failureCount);
        await networkAddressLimit.addEvents(networkKey, -1);
      },
    };
  };
}
