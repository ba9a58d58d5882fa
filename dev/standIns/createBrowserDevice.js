import { Lifecycle } from '@/services/device/Lifecycle';
import { Localization } from '@/services/device/Localization';
import { createNetwork } from '@/services/device/Network';
import { Photos } from '@/services/device/Photos';
import { createSystem } from '@/services/device/System';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBackgroundTaskStandIn } from './backgroundTask';
import { createCalendarStandIn } from './calendar';
import FileFrame from './FileFrame';
import { createFilesStandIn } from './files';
import HtmlFrame from './HtmlFrame';
import { createLifecycleStandIn } from './lifecycle';
import { createLocalizationStandIn } from './localization';
import { createNetworkStandIn } from './network';
import { createPushStandIn, relayServerPushes } from './push';
import { createSecureStoreStandIn } from './secureStore';

function createSystemStandIn(phone) {
  async function openUrl(url) {
    phone.setState({ lastOpenedUrl: url });
    // A desktop browser has no handler for the other schemes; the panel shows them.
    if (/^(https?|mailto):/.test(url)) window.open(url, '_blank', 'noopener');
  }
  return { ...createSystem(), openUrl, openSettings: () => openUrl('app-settings:'), setColorScheme() {} };
}

/** Combines the real adapters that work in a browser with stand-ins for the others. */
export function createBrowserDevice(phone, outbox) {
  const push = createPushStandIn(phone);
  relayServerPushes(outbox, phone, push);
  setInterval(push.showDueNotifications, 1000);
  const network = createNetworkStandIn(phone, createNetwork());
  return {
    FileView: FileFrame,
    HtmlView: HtmlFrame,
    backgroundTask: createBackgroundTaskStandIn(phone),
    calendar: createCalendarStandIn(phone),
    files: createFilesStandIn(phone, network),
    keyValueStore: AsyncStorage,
    lifecycle: createLifecycleStandIn(phone, Lifecycle),
    localization: createLocalizationStandIn(phone, Localization),
    network,
    photos: Photos,
    push,
    secureStore: createSecureStoreStandIn(phone),
    system: createSystemStandIn(phone),
  };
}
