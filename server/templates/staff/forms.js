import { MAX_SEARCH_LENGTH } from '../../../utils/domain/limits.js';
import {
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_FILE_COUNT,
  UPLOAD_LIMIT_TEXT,
} from '../../middleware/parseStaffUpload.js';
import { html } from '../html.js';

/** `true` gives a boolean attribute; `false` and `undefined` give none. */
function renderAttributes(attributes) {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== false)
    .map(([name, value]) => html` ${name}="${value === true ? '' : value}"`);
}

export const renderHiddenField = (name, value) =>
  html`<input type="hidden" name="${name}" value="${value}" />`;

export function renderForm({ csrfToken, pageId }, { action, hasFiles }, ...content) {
  return html`<form method="post" action="${action}" ${hasFiles && html`enctype="multipart/form-data"`}>
    ${renderHiddenField('csrfToken', csrfToken)}${renderHiddenField('pageId', pageId)}${content}
  </form>`;
}

/** A `confirmation` is asked in a dialog before the form is submitted. */
export function renderButton(label, { variant = 'primary', confirmation, ...attributes } = {}) {
  return html`<button
    class="button ${variant}"
    ${renderAttributes({ 'data-confirmation': confirmation, ...attributes })}
  >
    ${label}
  </button>`;
}

function renderField({ label, hint, error, name, id = name, ...attributes }, renderControl) {
  const description = error ?? hint;
  const controlAttributes = renderAttributes({
    id,
    name,
    'aria-describedby': description && `${id}-description`,
    'aria-invalid': error && 'true',
    autofocus: Boolean(error),
    ...attributes,
  });
  return html`<div class="field">
    <label for="${id}">${label}</label>${renderControl(controlAttributes)}
    ${description && html`<p id="${id}-description" class="${error ? 'field-error' : 'note'}">${description}</p>`}
  </div>`;
}

export const renderInput = (field) => renderField(field, (attributes) => html`<input ${attributes} />`);

export function renderTextArea({ value, ...field }) {
  return renderField(field, (attributes) => html`<textarea ${attributes}>${value}</textarea>`);
}

/** `options` are `[value, label]` pairs. */
export function renderOptions(options, selectedValue) {
  return options.map(
    ([value, label]) =>
      html`<option value="${value}" ${String(value) === String(selectedValue) && 'selected'}>
        ${label}
      </option>`,
  );
}

export function renderSelect({ options, value = '', ...field }) {
  return renderField(
    field,
    (attributes) =>
      html`<select ${attributes}>
        ${renderOptions(options, value)}
      </select>`,
  );
}

export function renderCheckbox({ name, label, hint, isChecked }) {
  return html`<label class="checkbox">
    <input type="checkbox" name="${name}" value="true" ${isChecked && 'checked'} />
    <span>${label} <span class="note">${hint}</span></span>
  </label>`;
}

export function renderFileInput({ hint, ...field }) {
  return renderInput({
    ...field,
    name: 'files',
    type: 'file',
    multiple: true,
    required: true,
    hint: `${hint} ${UPLOAD_LIMIT_TEXT}`,
    'data-max-count': MAX_UPLOAD_FILE_COUNT,
    'data-max-bytes': MAX_UPLOAD_BYTES,
    'data-limit-text': UPLOAD_LIMIT_TEXT,
  });
}

export function renderSearchForm({ action, buttonLabel = 'Search', ...field }, ...otherFields) {
  return html`<form class="filters" role="search" ${renderAttributes({ action })}>
    ${renderInput({ name: 'query', type: 'search', maxlength: MAX_SEARCH_LENGTH, ...field })}${otherFields}${renderButton(buttonLabel)}
  </form>`;
}

/** Wraps `list`, whose rows have a button from renderWithdrawButton. */
export function renderWithdrawalForm(viewer, { action, returnPath }, list) {
  return renderForm(viewer, { action }, renderHiddenField('returnPath', returnPath), list);
}

export function renderWithdrawButton({ externalId, subject, consequence }) {
  return renderButton('Withdraw', {
    variant: 'text destructive',
    name: 'id',
    value: externalId,
    'aria-label': `Withdraw ${subject}`,
    confirmation: `Withdraw ${subject}? ${consequence}`,
  });
}
