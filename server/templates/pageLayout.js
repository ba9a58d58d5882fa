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

export function renderPage(config, title, content) {
  return String(
    html`<!doctype html>
      <html lang="en">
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
            <p class="provider">${config.provider.name}</p>
            <h1>${title}</h1>
            ${content}
          </main>
          <footer>${formatContactLine(config)}</footer>
          ${trustMarkup(`<script>${PAGE_SCRIPT}</script>`)}
        </body>
      </html>`,
  );
}
