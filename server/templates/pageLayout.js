import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { BRAND } from '../../brand.js';
import { PALETTES } from '../../utils/domain/palettes.js';
import { html, trustMarkup } from './html.js';
import { formatContactLine } from './providerDetails.js';

function renderColorVariables(colorScheme) {
  const declarations = Object.entries(PALETTES[colorScheme]).map(([name, color]) => `--${name}:${color};`);
  return `:root{color-scheme:${colorScheme};${declarations.join('')}}`;
}

export const COLOR_STYLE_SHEET = [
  renderColorVariables('light'),
  `@media (prefers-color-scheme: dark){${renderColorVariables('dark')}}`,
].join('\n');

const STYLE_SHEET = COLOR_STYLE_SHEET + readFileSync(new URL('page.css', import.meta.url), 'utf8');

const PAGE_SCRIPT = `document.getElementById('show-password')?.addEventListener('change', (event) => {
  document.getElementById('password').type = event.target.checked ? 'text' : 'password';
});`;

/** The Content-Security-Policy source that permits PAGE_SCRIPT and no other script. */
export const PAGE_SCRIPT_SOURCE = `'sha256-${hash('sha256', PAGE_SCRIPT, 'base64')}'`;

/** Renders the text of `key` as a paragraph, with its parameter `email` in bold. */
export function renderAddressParagraph({ t }, key, email) {
  const parts = t(key, { email: '\0' }).split('\0');
  return html`<p>${parts.map((part, index) => [index > 0 && html`<strong>${email}</strong>`, part])}</p>`;
}

/** `context` is `{ config, i18n }`, here and in every page for participants. */
export function renderPage(context, title, content) {
  return String(
    html`<!doctype html>
      <html lang="${context.i18n.language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex" />
          <link rel="icon" href="data:," />
          <title>${title} – ${BRAND.appName}</title>
          ${trustMarkup(`<style>${STYLE_SHEET}</style>`)}
        </head>
        <body>
          <main>
            <p class="provider">${context.config.provider.name}</p>
            <h1>${title}</h1>
            ${content}
          </main>
          <footer>${formatContactLine(context)}</footer>
          ${trustMarkup(`<script>${PAGE_SCRIPT}</script>`)}
        </body>
      </html>`,
  );
}
