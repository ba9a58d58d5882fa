import { PALETTES } from '../../utils/domain/palettes.js';
import { html } from './html.js';
import { formatContactLine } from './providerDetails.js';

const colors = PALETTES.light;

// Mail clients drop style sheets, so every style is inline.
const STYLES = {
  body: `margin:0;padding:24px 16px;background:${colors.background};color:${colors.text};
    font:16px/1.5 system-ui,-apple-system,Roboto,Arial,sans-serif;overflow-wrap:anywhere`,
  card: `max-width:480px;margin:0 auto;padding:24px;background:${colors.card};
    border:1px solid ${colors.border};border-radius:16px`,
  sender: `margin:0;color:${colors.primary};font-size:14px;font-weight:700`,
  heading: 'margin:8px 0 16px;font-size:20px;line-height:1.3',
  button: `display:inline-block;padding:13px 24px;border-radius:12px;background:${colors.primary};
    color:${colors.onPrimary};font-weight:700;text-decoration:none`,
  link: `color:${colors.primary};font-weight:700`,
  note: `color:${colors.textSecondary};font-size:14px`,
};

/**
 * Returns `{ subject, text, html }`. `paragraphs` and `notes` are arrays of plain text; `action` and the
 * elements of `links` are `{ label, url }`.
 */
export function renderEmail(config, { subject, paragraphs, action, links = [], notes = [] }) {
  const footnotes = [...notes, formatContactLine(config)];
  const linkLines = [action, ...links].filter(Boolean).map(({ label, url }) => `${label}:\n${url}`);
  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <div role="main" style="${STYLES.card}">
          <p style="${STYLES.sender}">${config.provider.name}</p>
          <h1 style="${STYLES.heading}">${subject}</h1>
          ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
          ${action && html`<p><a href="${action.url}" style="${STYLES.button}">${action.label}</a></p>`}
          ${links.map(({ label, url }) => html`<p><a href="${url}" style="${STYLES.link}">${label}</a></p>`)}
          ${footnotes.map((note) => html`<p style="${STYLES.note}">${note}</p>`)}
        </div>
      </body>
    </html>`;
  return { subject, text: [...paragraphs, ...linkLines, ...footnotes].join('\n\n'), html: String(markup) };
}
