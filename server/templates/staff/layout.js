import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { BRAND } from '../../../brand.js';
import { html, trustMarkup } from '../html.js';
import { COLOR_STYLE_SHEET } from '../pageLayout.js';
import { renderActions, renderBanner } from './components.js';
import { renderButton, renderForm } from './forms.js';

const readText = (relativePath) =>
  readFileSync(new URL(relativePath, import.meta.url), 'utf8').replaceAll('\r\n', '\n');

const STYLE_SHEET = [
  COLOR_STYLE_SHEET,
  ...['layout', 'components', 'forms', 'charts'].map((name) => readText(`browser/${name}.css`)),
].join('\n');
const SCRIPT = readText('browser/enhancePage.js');
const SYMBOL = readText('../../../assets/symbol.svg');

export const STAFF_SCRIPT = trustMarkup(`<script type="module">${SCRIPT}</script>`);

/** The Content-Security-Policy source that permits SCRIPT. */
export const STAFF_SCRIPT_SOURCE = `'sha256-${hash('sha256', SCRIPT, 'base64')}'`;

const SECTION_PATHS = {
  Overview: '/staff',
  Runs: '/staff/runs',
  Participants: '/staff/participants',
  Import: '/staff/import',
  Evaluations: '/staff/evaluations',
  Activity: '/staff/activity',
};

function renderHeader(viewer, section) {
  const renderSectionLink = ([name, path]) =>
    html`<a href="${path}" aria-current="${name === section ? 'page' : 'false'}">${name}</a>`;
  return html`<header class="site-header">
    <div class="brand">
      <span aria-hidden="true">${trustMarkup(SYMBOL)}</span>
      <div>
        <strong>${viewer.config.provider.name}</strong>
        <p class="note">${viewer.email}</p>
      </div>
    </div>
    <nav aria-label="Main">${Object.entries(SECTION_PATHS).map(renderSectionLink)}</nav>
    ${renderForm(viewer, { action: '/staff/sign-out' }, renderButton('Sign out', { variant: 'text' }))}
  </header>`;
}

const CONFIRMATION_DIALOG = html`<dialog aria-labelledby="confirmation-text">
  <form method="dialog">
    <p id="confirmation-text"></p>
    ${renderActions(renderButton('Cancel', { variant: 'secondary', value: 'cancel' }), renderButton('Confirm', { value: 'confirm' }))}
  </form>
</dialog>`;

/** `viewer` comes from middleware/staffSession.js, and `section` is a key of SECTION_PATHS. */
export function renderStaffPage(viewer, { title, section = title, subtitle, actions }, ...content) {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <title>${title} – ${BRAND.appName} staff</title>
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <link
            rel="icon"
            href="data:image/svg+xml,${encodeURIComponent(SYMBOL.replace('currentColor', BRAND.light.primary))}"
          />
          ${trustMarkup(`<style>${STYLE_SHEET}</style>`)}${STAFF_SCRIPT}
        </head>
        <body>
          ${renderHeader(viewer, section)}
          <main class="stack">
            <header class="page-header">
              <div>
                <h1>${title}</h1>
                ${subtitle && html`<p>${subtitle}</p>`}
              </div>
              ${actions}
            </header>
            ${viewer.confirmation && renderBanner('success', viewer.confirmation)} ${content}
          </main>
          ${CONFIRMATION_DIALOG}
        </body>
      </html>`,
  );
}
