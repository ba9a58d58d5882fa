export function formatContactLine({ config: { provider }, i18n }) {
  const contacts = [provider.email, provider.phone].filter(Boolean).join(', ');
  return i18n.t('emails.contactLine', { provider: provider.name, contacts });
}

export function listStoreLinks({ config, i18n }) {
  return [
    { label: i18n.t('emails.iosLink'), url: config.iosAppUrl },
    { label: i18n.t('emails.androidLink'), url: config.androidAppUrl },
  ].filter((link) => link.url);
}
