import { createApiClient } from './ApiClient';
import { createAvatarService } from './AvatarService';
import { createCalendarService } from './CalendarService';
import { createClockService } from './ClockService';
import { createDocumentService } from './DocumentService';
import { createEvaluationService } from './EvaluationService';
import { ACCOUNT_DIRECTORY } from './FileCache';
import { createInboxService } from './InboxService';
import { createNotificationService } from './NotificationService';
import { createPreferenceService } from './PreferenceService';
import { createRealtimeService } from './RealtimeService';
import { createResourceCache } from './ResourceCache';
import { restrictStorage } from './Storage';
import { createSyncService } from './SyncService';
import { createWishlistService } from './WishlistService';

/**
 * The services of a signed-in participant. Each factory receives the app's services and those listed before
 * it. A service may have `restoreState()`, awaited before the first screen, and `startService()`, which
 * returns its unsubscribe functions.
 */
const ACCOUNT_SERVICE_FACTORIES = {
  cache: createResourceCache,
  sync: createSyncService,
  clock: createClockService,
  calendar: createCalendarService,
  documents: createDocumentService,
  evaluations: createEvaluationService,
  inbox: createInboxService,
  realtime: createRealtimeService,
  notifications: createNotificationService,
  preferences: createPreferenceService,
  wishlist: createWishlistService,
  avatar: createAvatarService,
};

/**
 * Creates the services for one authSession. After `closeAccount` they can neither send nor store anything,
 * so work that was in progress at sign-out cannot reach the next participant.
 */
export async function openAccount(services, { tokens, participant, onAccessRevoked }) {
  const controller = new AbortController();
  const { signal } = controller;
  const account = {
    signal,
    api: createApiClient({ ...services, tokens, signal, onAccessRevoked }),
    storage: restrictStorage(services.accountStorage, signal),
    closeAccount: () => controller.abort(),
  };
  const accountServices = Object.entries(ACCOUNT_SERVICE_FACTORIES).map(
    ([name, createService]) => (account[name] = createService({ ...services, ...account })),
  );

  await Promise.all(accountServices.map((service) => service.restoreState?.()));

  for (const unsubscribe of accountServices.flatMap((service) => service.startService?.() ?? [])) {
    signal.addEventListener('abort', unsubscribe);
  }
  if (participant) account.cache.queryClient.setQueryData(['participant'], participant);
  return account;
}

/** Deletes everything that the services of an account have put on the device, except calendar events. */
export async function clearAccountData({ accountStorage, device }) {
  await Promise.all([
    accountStorage.removeAllValues(),
    device.files.deleteDirectory([ACCOUNT_DIRECTORY]),
    device.push.clearNotifications(),
  ]);
}
