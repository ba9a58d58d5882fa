import { BRAND } from '../../brand.js';
import { html } from './html.js';
import { renderPage } from './pageLayout.js';
import { APP_DESCRIPTION, listStoreLinks } from './providerDetails.js';

export function renderAppLinks(config) {
  return html`<a class="button" href="${BRAND.linkScheme}://">Open ${BRAND.appName}</a>
    ${listStoreLinks(config).map(({ label, url }) => html`<a class="button secondary" href="${url}">${label}</a>`)}`;
}

export function renderHomePage(config) {
  return renderPage(
    config,
    'Your courses, on your phone',
    html`<p>${APP_DESCRIPTION}</p>
      ${renderAppLinks(config)}
      <nav class="links">
        <a href="${config.publicUrl}/auth/forgot">Choose or reset your password</a>
        <a href="${config.privacyPolicyUrl}">Privacy policy</a>
      </nav>`,
  );
}
