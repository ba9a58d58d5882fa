import { BRAND } from '../../brand.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../utils/domain/credentials.js';
import { renderAppLinks } from './homePage.js';
import { html } from './html.js';
import { renderPage } from './pageLayout.js';

// Form actions are relative, so the pages also work when PUBLIC_URL has a path.

export function renderPasswordFormPage(config, { token, email, isPasswordRejected = false }) {
  return renderPage(
    config,
    'Choose a password',
    html`<p>You will sign in to ${BRAND.appName} as <strong>${email}</strong>.</p>
      <form method="post" action="reset">
        <input type="hidden" name="token" value="${token}" />
        <input type="email" autocomplete="username" value="${email}" hidden readonly />
        <label for="password">New password</label>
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
          Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.
        </p>
        <label class="checkbox"><input type="checkbox" id="show-password" /> Show what I type</label>
        <button class="button">Save password</button>
      </form>
      <p class="note">
        Saving a password signs you out on every device and cancels any other link we sent you.
      </p>`,
  );
}

export function renderPasswordSavedPage(config, { email }) {
  return renderPage(
    config,
    'Your password is saved',
    html`<p>Open ${BRAND.appName} on your phone and sign in as <strong>${email}</strong>.</p>
      ${renderAppLinks(config)}
      <p class="note">Any device that was signed in has been signed out.</p>`,
  );
}

function renderLinkRequestForm(buttonLabel, { email, isEmailRejected = false } = {}) {
  return html`<form method="post" action="forgot">
    <label for="email">E-mail</label>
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
    ${isEmailRejected && html`<p id="email-rule" class="error" role="alert">Enter a valid e-mail address.</p>`}
    <button class="button">${buttonLabel}</button>
  </form>`;
}

export function renderForgotPasswordPage(config, formState) {
  return renderPage(
    config,
    'Get a password link',
    html`<p>Enter the address you enrolled with, and we will send you a link for choosing a password.</p>
      ${renderLinkRequestForm('Send link', formState)}`,
  );
}

export function renderExpiredLinkPage(config) {
  return renderPage(
    config,
    'This link has expired',
    html`<p>
        It is too old or has already been used. Enter your e-mail address and we will send you a new one.
      </p>
      ${renderLinkRequestForm('Send a new link')}`,
  );
}

export function renderLinkLimitPage(config) {
  return renderPage(
    config,
    'No new link was sent',
    html`<p>Too many links have been requested. Use the latest one we sent you, or try again in an hour.</p>
      <p class="note">Cannot find it? Look in your spam folder.</p>`,
  );
}

export function renderLinkSentPage(config, { email }) {
  return renderPage(
    config,
    'Check your e-mail',
    html`<p>If <strong>${email}</strong> has an account, a link is on its way. It is valid for 1 hour.</p>
      <p class="note">Nothing after a few minutes? Look in your spam folder.</p>`,
  );
}

export function renderErrorPage(config, { code }) {
  if (code === 'not_found') {
    return renderPage(
      config,
      'Page not found',
      html`<p>
          There is nothing at this address. If you followed a link in an e-mail, check that it is complete.
        </p>
        <a class="button" href="${config.publicUrl}/">Go to the start page</a>`,
    );
  }
  const title = code === 'rate_limited' ? 'Too many attempts' : 'Something went wrong';
  return renderPage(
    config,
    title,
    html`<p>Nothing was changed. Please go back and try again in a while.</p>`,
  );
}
