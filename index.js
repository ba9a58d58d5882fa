import { registerRootComponent } from 'expo';
import App from '@/app/App';
import { createServices } from '@/services/createServices';
import { createDevice } from '@/services/device/createDevice';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address; see .env.example");
const services = createServices({ apiUrl, device: createDevice() });

registerRootComponent(() => <App services={services} />);
