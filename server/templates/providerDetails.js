import { BRAND } from '../../brand.js';

export const APP_DESCRIPTION = `The ${BRAND.appName} app shows when and where your courses are, and keeps your documents, certificates and messages in one place.`;

export function formatContactLine({ provider }) {
  return `Need help? Contact ${provider.name}: ${[provider.email, provider.phone].filter(Boolean).join(', ')}`;
}

export function listStoreLinks({ iosAppUrl, androidAppUrl }) {
  return [
    { label: 'Get the app for iPhone', url: iosAppUrl },
    { label: 'Get the app for Android', url: androidAppUrl },
  ].filter((link) => link.url);
}
