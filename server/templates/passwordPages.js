import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../utils/domain/credentials.js';
import { renderAppLinks } from './homePage.js';
import { html } from './html.js';
import { renderAddressParagraph, renderPage } from './pageLayout.js';

// Form actions are relative, so the pages also work when PUBLIC_URL has a path.

export function renderPasswordFormPage(context, { token, email, isPasswordRejected = false }) {
  const { t } = context.i18n;
  return renderPage(
    context,
    t('emails.choosePassword'),
    html`${renderAddressParagraph(context.i18n, 'passwordPages.signInAs', email)}
      <form method="post" action="reset">
        <input type="hidden" name="token" value="${token}" />
        <input type="email" autocomplete="username" value="${email}" hidden readonly />
        <label for="password">${t('passwordPages.newPassword')}</label>
        <input
          class="field"
          id="password"
          name="password"
          type="password"
          autocomplete="new-password"
          autocapitalize="none"
          spellcheck="false"
          minlength="${MIN_PASSWORD_LENGTH}"
          aria-describedby="password-rule"
          aria-invalid="${String(isPasswordRejected)}"
          required
        />
        <p id="password-rule" ${isPasswordRejected ? html`class="error" role="alert"` : html`class="note"`}>
          ${t('passwordPages.rule', { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH })}
        </p>
        <label class="checkbox"
          ><input type="checkbox" id="show-password" /> ${t('passwordPages.reveal')}</label
        >
        <button class="button">${t('passwordPages.save')}</button>
      </form>
      <p class="note">${t('passwordPages.saveNote')}</p>`,
  );
}

export function renderPasswordSavedPage(context, { email }) {
  const { t } = context.i18n;
  return renderPage(
    context,
    t('passwordPages.savedTitle'),
    html`${renderAddressParagraph(context.i18n, 'passwordPages.savedText', email)} ${renderAppLinks(context)}
      <p class="note">${t('passwordPages.savedNote')}</p>`,
  );
}

function renderLinkRequestForm({ t }, buttonKey, { email, isEmailRejected = false } = {}) {
  return html`<form method="post" action="forgot">
    <label for="email">${t('common.email')}</label>
    <input
      class="field"
      id="email"
      name="email"
      inputmode="email"
      autocomplete="email"
      autocapitalize="none"
      spellcheck="false"
      value="${email}"
      ${isEmailRejected && html`aria-invalid="true" aria-describedby="email-rule"`}
      required
    />
    ${isEmailRejected && html`<p id="email-rule" class="error" role="alert">${t('passwordPages.invalidEmail')}</p>`}
    <button class="button">${t(buttonKey)}</button>
  </form>`;
}

export function renderForgotPasswordPage(context, formState) {
  const { t } = context.i18n;
  return renderPage(
    context,
    t('passwordPages.requestTitle'),
    html`<p>${t('forgotPassword.introduction')}</p>
      ${renderLinkRequestForm(context.i18n, 'forgotPassword.submit', formState)}`,
  );
}

export function renderExpiredLinkPage(context) {
  const { t } = context.i18n;
  return renderPage(
    context,
    t('pages.expiredTitle'),
    html`<p>${t('passwordPages.expiredText')}</p>
      ${renderLinkRequestForm(context.i18n, 'passwordPages.resend')}`,
  );
}

export function renderLinkLimitPage(context) {
  const { t } = context.i18n;
  return renderPage(
    context,
    t('passwordPages.limitTitle'),
    html`<p>${t('passwordPages.limitText')}</p>
      <p class="note">${t('passwordPages.limitNote')}</p>`,
  );
}

export function renderLinkSentPage(context, { email }) {
  const { t } = context.i18n;
  return renderPage(
    context,
    t('forgotPassword.sentTitle'),
    html`${renderAddressParagraph(context.i18n, 'forgotPassword.sentText', email)}
      <p class="note">${t('passwordPages.sentNote')}</p>`,
  );
}

export function renderErrorPage(context, { code }) {
  const { t } = context.i18n;
  if (code === 'not_found') {
    return renderPage(
      context,
      t('pages.notFoundTitle'),
      html`<p>${t('pages.notFoundText')}</p>
        <a class="button" href="${context.config.publicUrl}/">${t('pages.goHome')}</a>`,
    );
  }
  const title = t(code === 'rate_limited' ? 'pages.rateLimitedTitle' : 'errors.unknownTitle');
  return renderPage(context, title, html`<p>${t('pages.errorText')}</p>`);
}
