import { createRetryTimer } from '@/utils/createRetryTimer';

test.each([
  [0, [500, 1000, 2000, 2500]],
  [1, [1000, 2000, 4000, 5000]],
])('with Math.random at %d the delays are %j', (randomValue, expectedDelays) => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const timer = createRetryTimer(jest.fn(), { signal: new AbortController().signal, maxDelayMs: 5000 });
  const delays = expectedDelays.map(() => {
    const startMs = Date.now();
    timer.scheduleRetry();
    jest.runOnlyPendingTimers();
    return Date.now() - startMs;
  });
  jest.restoreAllMocks();
  expect(delays).toEqual(expectedDelays);
});
