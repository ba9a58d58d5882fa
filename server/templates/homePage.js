import { BRAND } from '../../brand.js';
import { html } from './html.js';
import { renderPage } from './pageLayout.js';
import { listStoreLinks } from './providerDetails.js';

export function renderAppLinks(context) {
  return html`<a class="button" href="${BRAND.linkScheme}://">${context.i18n.t('pages.openApp')}</a>
    ${listStoreLinks(context).map(({ label, url }) => html`<a class="button secondary" href="${url}">${label}</a>`)}`;
}

export function renderHomePage(context) {
  const { t } = context.i18n;
  const { publicUrl, privacyPolicyUrl } = context.config;
  return renderPage(
    context,
    t('pages.homeTitle'),
    html`<p>${t('emails.appDescription')}</p>
      ${renderAppLinks(context)}
      <nav class="links">
        <a href="${publicUrl}/auth/forgot">${t('pages.passwordLink')}</a>
        <a href="${privacyPolicyUrl}">${t('privacy.policy')}</a>
      </nav>`,
  );
}
