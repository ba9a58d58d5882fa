import { PALETTES } from '../../utils/domain/palettes.js';
import { splitTextLinks } from '../../utils/domain/textLinks.js';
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
  details: `margin:16px 0;padding:4px 16px;border-radius:12px;background:${colors.tint}`,
  detail: 'margin:12px 0',
  note: `color:${colors.textSecondary};font-size:14px`,
};

const renderLines = (text) => text.split('\n').map((line, index) => [index > 0 && html`<br />`, line]);
const renderLinkedText = (plainText) =>
  splitTextLinks(plainText).map(({ text, url }) =>
    url ? html`<a style="${STYLES.link}" href="${url}">${text}</a>` : renderLines(text),
  );
const formatLink = ({ label, url }) => `${label}:\n${url}`;

/**
 * Returns `{ subject, text, html }`. `context` is `{ config, i18n }`. `paragraphs`, `details` (set apart and
 * linked), `closingParagraphs` and `notes` are arrays of plain text; `action`, `footerLink` and the elements of
 * `links` are `{ label, url }`.
 */
export function renderEmail(context, content) {
  const { subject, paragraphs, details = [], closingParagraphs = [] } = content;
  const { action, links = [], notes = [], footerLink, hasContactLine = true } = content;
  const footnotes = hasContactLine ? [...notes, formatContactLine(context)] : notes;
  const renderParagraph = (text) => html`<p>${renderLines(text)}</p>`;
  const renderDetail = (text) => html`<p style="${STYLES.detail}">${renderLinkedText(text)}</p>`;
  const renderLink = ({ label, url }, style) => html`<p><a href="${url}" style="${style}">${label}</a></p>`;

  const markup = html`<!doctype html>
    <html lang="${context.i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <div role="main" style="${STYLES.card}">
          <p style="${STYLES.sender}">${context.config.provider.name}</p>
          <h1 style="${STYLES.heading}">${subject}</h1>
          ${paragraphs.map(renderParagraph)}
          ${details.length > 0 && html`<div style="${STYLES.details}">${details.map(renderDetail)}</div>`}
          ${closingParagraphs.map(renderParagraph)} ${action && renderLink(action, STYLES.button)}
          ${links.map((link) => renderLink(link, STYLES.link))}
          ${footnotes.map((note) => html`<p style="${STYLES.note}">${note}</p>`)}
          ${footerLink && renderLink(footerLink, STYLES.note)}
        </div>
      </body>
    </html>`;
  const textBlocks = [
    ...paragraphs,
    ...details,
    ...closingParagraphs,
    ...[action, ...links].filter(Boolean).map(formatLink),
    ...footnotes,
    footerLink && formatLink(footerLink),
  ];
  return { subject, text: textBlocks.filter(Boolean).join('\n\n'), html: String(markup) };
}
