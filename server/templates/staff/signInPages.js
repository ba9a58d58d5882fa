import { STAFF_I18N } from '../../i18n.js';
import { html } from '../html.js';
import { renderPage } from '../pageLayout.js';
import { STAFF_SCRIPT } from './layout.js';

const SIGN_IN_TEXTS = {
  signedOut: ['Staff sign-in', 'Enter your work address and we will e-mail you a link.'],
  expiredLink: ['This link has expired', 'A link works once, for 15 minutes. Ask for a new one.'],
  expiredCookie: ['You have been signed out', 'Your last change was not made. Sign in and make it again.'],
};

/** `reason` is a key of SIGN_IN_TEXTS. */
export function renderSignInPage(config, { reason, rejectedEmail }) {
  const [title, introduction] = SIGN_IN_TEXTS[reason];
  const isRejected = rejectedEmail !== undefined;
  return renderPage(
    { config, i18n: STAFF_I18N },
    title,
    html`<p>${introduction}</p>
      <form method="post" action="/staff/sign-in">
        <label for="email">E-mail</label>
        <input
          class="field"
          id="email"
          type="email"
          name="email"
          value="${rejectedEmail}"
          autocomplete="email"
          required
          autofocus
          ${isRejected && html`aria-invalid="true" aria-describedby="email-error"`}
        />
        ${isRejected && html`<p id="email-error" class="error">Enter an address such as name@example.com.</p>`}
        <button class="button">Send link</button>
      </form>`,
  );
}

export function renderLinkRequestedPage(config) {
  return renderPage(
    { config, i18n: STAFF_I18N },
    'Check your e-mail',
    html`<p>
        If that address belongs to a member of staff, a link is on its way. It is valid for 15 minutes.
      </p>
      <p class="note">
        No e-mail? Look in your spam folder, or ask whoever runs the server to add your address.
      </p>
      <a class="button secondary" href="/staff/sign-in">Try another address</a>`,
  );
}

export function renderLinkPage(config, { token, email }) {
  return renderPage(
    { config, i18n: STAFF_I18N },
    'Staff pages',
    html`<p>Continue as <strong>${email}</strong>. This browser stays signed in for 12 hours.</p>
      <form method="post" action="/staff/link">
        <input type="hidden" name="token" value="${token}" />
        <button class="button">Sign in</button>
      </form>
      ${STAFF_SCRIPT}`,
  );
}
