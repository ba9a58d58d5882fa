import escapeHtml from 'escape-html';

class Markup extends String {}

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value instanceof Markup) return value;
  return value === undefined || value === null || value === false ? '' : escapeHtml(value);
}

/** Template tag that escapes every interpolated value, except the results of `html` and `trustMarkup`. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

/** Marks `source`, which must contain no user input, as exempt from escaping. */
export function trustMarkup(source) {
  return new Markup(source);
}
