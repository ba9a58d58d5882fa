import { html } from '../html.js';
import { buildQueryString } from './paths.js';
import { formatDate, formatNumber } from './text.js';

const OPEN_ROW_COUNT = 5;

// A `tone` is the name of a colour: primary, success, warning, error or neutral.

export const renderBadge = (label, tone = 'neutral') => html`<span class="badge ${tone}">${label}</span>`;
export const renderNote = (text) => html`<p class="note">${text}</p>`;
export const renderEmptyState = (text) => html`<p class="empty">${text}</p>`;
export const renderLinkButton = (label, url) => html`<a class="button secondary" href="${url}">${label}</a>`;
export const renderActions = (...controls) => html`<div class="actions">${controls}</div>`;

export function renderBanner(tone, title, text) {
  return html`<div class="banner ${tone}" role="${tone === 'error' ? 'alert' : 'status'}">
    <strong>${title}</strong>${text && html`<p>${text}</p>`}
  </div>`;
}

export function renderCard({ id, title, count, action }, ...content) {
  return html`<section class="card" ${id && html`id="${id}"`}>
    ${
      title &&
      html`<header>
        <h2>${title}</h2>
        ${count > 0 && renderBadge(formatNumber(count))}${action}
      </header>`
    }
    ${content}
  </section>`;
}

/** Sets two lists of cards side by side on a wide screen. `widerColumn` is 'left', 'right' or 'neither'. */
export function renderColumns(widerColumn, leftCards, rightCards) {
  return html`<div class="columns ${widerColumn}">
    <div class="stack">${leftCards}</div>
    <div class="stack">${rightCards}</div>
  </div>`;
}

export function renderDateTile(instant, timeZone) {
  const [day, month] = formatDate(instant, timeZone, 'd LLL').split(' ');
  return html`<span class="date-tile" aria-hidden="true"><b>${day}</b>${month}</span>`;
}

/** With a `url`, the whole row is a link, except for the controls in `trailing`. */
export function renderRow({ title, url, details = [], leading, trailing, typedText }) {
  return html`<li class="row">
    ${leading}
    <div class="row-text">
      ${url ? html`<a class="row-link" href="${url}">${title}</a>` : html`<strong>${title}</strong>`}
      ${details.filter(Boolean).map(renderNote)}
    </div>
    ${trailing && html`<div class="row-trailing">${trailing}</div>`}
    ${typedText && html`<p class="typed">${typedText}</p>`}
  </li>`;
}

export function renderList(rows, emptyText) {
  return rows.length > 0
    ? html`<ul class="list">
        ${rows}
      </ul>`
    : emptyText && renderEmptyState(emptyText);
}

/** Lists `lines`, which are the first of `totalCount`. */
export function renderLines(lines, totalCount = lines.length) {
  const remainder =
    totalCount > lines.length &&
    html`<li class="note">and ${formatNumber(totalCount - lines.length)} more</li>`;
  return html`<ul class="lines">
    ${lines.map((line) => html`<li>${line}</li>`)}${remainder}
  </ul>`;
}

export function renderDisclosure({ label, count, tone, isOpen }, ...content) {
  return html`<details ${isOpen && html`open`}>
    <summary><span>${label}</span>${count > 0 && renderBadge(formatNumber(count), tone)}</summary>
    <div class="stack">${content}</div>
  </details>`;
}

/** Like renderList, with all but the first rows behind a disclosure. */
export function renderCollapsedList(rows, emptyText) {
  const hiddenRows = rows.slice(OPEN_ROW_COUNT);
  const disclosure =
    hiddenRows.length > 0 &&
    renderDisclosure({ label: `${formatNumber(hiddenRows.length)} more` }, renderList(hiddenRows));
  return html`<div>${renderList(rows.slice(0, OPEN_ROW_COUNT), emptyText)}${disclosure}</div>`;
}

export function renderPager({ pageNumber, hasNextPage }, filters) {
  if (pageNumber === 1 && !hasNextPage) return null;
  const renderPageLink = (label, page) => renderLinkButton(label, buildQueryString({ ...filters, page }));
  return html`<nav class="actions" aria-label="Pages">
    ${pageNumber > 1 && renderPageLink('Previous', pageNumber - 1)} ${renderNote(`Page ${pageNumber}`)}
    ${hasNextPage && renderPageLink('Next', pageNumber + 1)}
  </nav>`;
}

/** Shows `figures`, each `[label, value]`. */
export function renderFigures(figures) {
  return html`<dl class="figures">
    ${figures.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

/** Draws `bars` (`{ label, url, fraction, value, note }`) in `direction`, 'rows' or 'columns', with their numbers. */
export function renderBarChart(bars, direction = 'rows') {
  const renderBar = ({ label, url, fraction, value, note }) =>
    html`<li>
      ${url ? html`<a class="row-link" href="${url}">${label}</a>` : html`<span>${label}</span>`}
      <span class="bar" style="--fraction: ${fraction.toFixed(3)}"></span>
      <span class="bar-value"><b>${value}</b> <span class="note">${note}</span></span>
    </li>`;
  return html`<ul class="chart-${direction}">
    ${bars.map(renderBar)}
  </ul>`;
}
