export function formatContactLine({ provider }) {
  return `Need help? Contact ${provider.name}: ${[provider.email, provider.phone].filter(Boolean).join(', ')}`;
}

export function listStoreLinks({ iosAppUrl, androidAppUrl }) {
  return [
    { label: 'Get the app for iPhone', url: iosAppUrl },
    { label: 'Get the app for Android', url: androidAppUrl },
  ].filter((link) => link.url);
}
