import App from '@/app/App';
import { createServices } from '@/services/createServices';
import { CATALOGUES } from '@/utils/domain/createI18n';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import DevelopmentLayout from './panel/DevelopmentLayout';
import Panel from './panel/Panel';
import { createPseudoCatalogue, PSEUDO_LANGUAGE } from './pseudoLanguage';
import { createBrowserDevice } from './standIns/createBrowserDevice';
import { createPhone } from './standIns/createPhone';
import { watchOutbox } from './standIns/watchOutbox';

const PHONE_STORAGE_KEY = 'standInPhone';

// Browser tests share one exported bundle and set DEVELOPMENT_URLS to their own servers.
const { apiUrl, outboxUrl } = window.DEVELOPMENT_URLS ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  outboxUrl: process.env.EXPO_PUBLIC_OUTBOX_URL,
};

const phone = createPhone({
  ...JSON.parse(localStorage.getItem(PHONE_STORAGE_KEY)),
  isAppInBackground: false,
});
phone.subscribe((state) => localStorage.setItem(PHONE_STORAGE_KEY, JSON.stringify(state)));
const outbox = watchOutbox(outboxUrl);
const device = createBrowserDevice(phone, outbox);
// Not enumerable, so that Profile does not offer it and an ordinary start does not build it.
const catalogues = Object.defineProperty({ ...CATALOGUES }, PSEUDO_LANGUAGE, { get: createPseudoCatalogue });
const services = createServices({
  apiUrl,
  catalogues,
  device,
  onUnexpectedError: window.reportError.bind(window),
});

// What the panel does is also available to browser tests and the browser's console.
window.standIns = { phone, device };

// Without this, inactive tabs stay focusable in a browser.
enableScreens();

registerRootComponent(() => (
  <DevelopmentLayout
    panel={<Panel phone={phone} outbox={outbox} outboxUrl={outboxUrl} services={services} />}
  >
    <App services={services} />
  </DevelopmentLayout>
));
