import { BRAND } from '../../brand.js';
import { html } from './html.js';
import { renderPage } from './pageLayout.js';

const REMAINING_EMAIL_NOTE = 'We still e-mail you when a booking, a time or a place changes.';

// The action is relative, so the page also works when PUBLIC_URL has a path.
function renderForm({ action, token, label, buttonClass }) {
  return html`<form method="post" action="${action}?${new URLSearchParams({ token })}">
      <button class="${buttonClass}">${label}</button>
    </form>
    <p class="note">${REMAINING_EMAIL_NOTE}</p>`;
}

export function renderUnsubscribeFormPage(config, { email, token }) {
  return renderPage(
    config,
    'Stop messages by e-mail?',
    html`<p>
        We will stop e-mailing course messages and certificate notices to <strong>${email}</strong>. You can
        still read them in the ${BRAND.appName} app.
      </p>
      ${renderForm({ action: 'unsubscribe', token, label: 'Unsubscribe', buttonClass: 'button' })}`,
  );
}

export function renderUnsubscribedPage(config, { email, token }) {
  return renderPage(
    config,
    'You are unsubscribed',
    html`<p>
        We no longer e-mail course messages and certificate notices to <strong>${email}</strong>. You can read
        them in the ${BRAND.appName} app.
      </p>
      ${renderForm({ action: 'resubscribe', token, label: 'Subscribe again', buttonClass: 'button secondary' })}`,
  );
}

export function renderResubscribedPage(config, { email }) {
  return renderPage(
    config,
    'You are subscribed again',
    html`<p>
      We will e-mail course messages and certificate notices to <strong>${email}</strong> unless you have read
      them in the ${BRAND.appName} app.
    </p>`,
  );
}

export function renderExpiredUnsubscribePage(config) {
  return renderPage(
    config,
    'This link has expired',
    html`<p>
      Nothing was changed. Use the link in a newer e-mail, or switch off messages by e-mail under Profile in
      the ${BRAND.appName} app.
    </p>`,
  );
}
