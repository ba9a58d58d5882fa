// Hermes has no Intl.PluralRules, without which i18next applies English plurals to every language.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import App from '@/app/App';
import { createServices } from '@/services/createServices';
import { createDevice } from '@/services/device/createDevice';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address; see .env.example");
// console.error reaches the system log of a release build. A crash reporter would take its place here.
const services = createServices({ apiUrl, device: createDevice(), onUnexpectedError: console.error });

registerRootComponent(() => <App services={services} />);
