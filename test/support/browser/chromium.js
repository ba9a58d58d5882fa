import which from 'which';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

export function buildLaunchOptions() {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'].filter(
    Boolean,
  );
  const executablePath = candidates
    .map((candidate) => which.sync(candidate, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it or set CHROMIUM_PATH.');
  // Only loopback names resolve, so the browser's own services cannot reach the network.
  return {
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  };
}
