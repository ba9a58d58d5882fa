import vm from 'node:vm';

// Removes what V8 has and Hermes lacks, so that its use fails here as it would on a phone.
const HERMES_SCRIPT = new vm.Script(`
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) delete Intl[name];
  }
  delete Intl.DateTimeFormat.prototype.formatRange;
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
  delete globalThis.FinalizationRegistry;
  delete globalThis.WebAssembly;
  globalThis;
`);

const TIMER_NAMES = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

/**
 * Creates a context with the built-ins of Hermes and the time of the fake `clock`. As in Hermes, Intl follows
 * `getTimeZone()` while Date keeps the zone that the process started in.
 */
export function createEngine({ clock, getTimeZone }) {
  const context = vm.createContext({
    ...Object.fromEntries(
      TIMER_NAMES.map((name) => [name, (...timerArguments) => Number(clock[name](...timerArguments))]),
    ),
    Date: clock.Date,
    TextEncoder,
    // Unhandled rejections reach Node, where they fail the test.
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    nativePerformanceNow: () => clock.performance.now(),
  });
  const { Intl } = HERMES_SCRIPT.runInContext(context);
  const createFormatter = (Formatter, [locales, options]) =>
    new Formatter(locales, { ...options, timeZone: options?.timeZone ?? getTimeZone() });
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct: createFormatter,
    apply: (Formatter, _, formatterArguments) => createFormatter(Formatter, formatterArguments),
  });
  return context;
}
