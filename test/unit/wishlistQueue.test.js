import fc from 'fast-check';
import { applyPendingChanges } from '@/services/PendingChanges';
import {
  createTestPhone,
  delayResponse,
  dropRequest,
  dropResponse,
  failRequest,
} from '../support/app/createTestPhone';
import { buildCourse } from '../support/records';

const courses = ['A', 'B', 'C'].map((title) => buildCourse({ title }));

const INTERCEPTORS = {
  healthy: (forwardRequest) => forwardRequest(),
  requestLost: dropRequest,
  responseLost: dropResponse,
  serverError: failRequest,
  slowResponse: delayResponse,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom(...courses),
    fc.constantFrom('restart', 'refetch', ...Object.keys(INTERCEPTORS)),
  ),
  elapsedMs: fc.constantFrom(0, 1000, 6000),
});

const listTitles = (items) => items.map(({ course }) => course.title).sort();

test("through any failures and restarts, the screen and finally the server have the user's last choices", async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 30 }),
    async (steps) => {
      const phone = createTestPhone();
      phone.server.courses = courses;
      let account = await phone.startAccount();
      await account.sync.runSync();
      const expectedTitles = new Set();

      for (const { action, elapsedMs } of [...steps, { action: 'healthy', elapsedMs: 200_000 }]) {
        if (action === 'restart') account = await phone.startAccount();
        else if (action === 'refetch') account.sync.runSync();
        else if (INTERCEPTORS[action]) phone.interceptRequests(/wishlist/, INTERCEPTORS[action]);
        else {
          if (!expectedTitles.delete(action.title)) expectedTitles.add(action.title);
          await account.wishlist.setCourseSaved(action, expectedTitles.has(action.title));
        }
        await jest.advanceTimersByTimeAsync(elapsedMs);
        const { items } = applyPendingChanges(
          account.cache.getResource('wishlist'),
          account.pendingChanges.store.getState().wishlist,
        );
        expect(listTitles(items)).toEqual([...expectedTitles].sort());
      }

      expect(listTitles(phone.account.wishlist)).toEqual([...expectedTitles].sort());
      account.closeAccount();
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 150 });
});
