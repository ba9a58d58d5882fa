import { decodeHTMLStrict } from 'entities';
import { z } from 'zod';
import { isValidEmail, MAX_EMAIL_LENGTH } from '../../../utils/domain/credentials.js';
import { canonicaliseEmail } from '../../emailAddresses.js';
import { createTextSchema } from '../../textSchema.js';
import { isTimeZoneName } from '../../timeZones.js';
import { normaliseName } from '../normaliseName.js';
import { convertToPlainText } from './convertToPlainText.js';
import { appendTarget, completeUrl, isWebUrl, prependTarget, replaceWithTarget } from './hyperlinks.js';
import { normaliseCell } from './normaliseCell.js';
import { sanitiseRichText } from './sanitiseRichText.js';
import { canonicaliseSessionDays, listWeekdayNumbers } from './sessionDays.js';

// A column type has the zod `schema` that parses a trimmed, non-empty cell. The text of an `isInstant` type
// is then converted by parseInstant, which needs the row's time zone. A source applies the optional
// `applyHyperlink(text, target)` and `normaliseText(text)` as it reads the cell, so they also affect row keys.

const FLAG_VALUES = new Map([
  ...['true', 'yes', 'y', 't', '1'].map((spelling) => [spelling, true]),
  ...['false', 'no', 'n', 'f', '0'].map((spelling) => [spelling, false]),
]);

export const IDENTIFIER = {
  schema: createTextSchema(200).refine(
    (text) => !/^\d[.,]\d+E\+\d+$/.test(text),
    'is a number that a spreadsheet has shortened. Format the column as text and export it again',
  ),
  // Exports write '007 to stop a spreadsheet from reading a number or a formula.
  normaliseText: (text) => (/^'[\d=+@-]/.test(text) ? text.slice(1) : text),
};
export const SHORT_TEXT = { schema: createTextSchema(300) };
export const MEDIUM_TEXT = { schema: createTextSchema(2000) };
const LONG_TEXT = { schema: createTextSchema(50_000) };

const decodeEntities = (text) => (text.includes('&') ? normaliseCell(decodeHTMLStrict(text)) : text);
// A title can be about a <table>, so only a closing tag shows that it is markup.
const convertName = (text) => (text.includes('</') ? convertToPlainText(text) : decodeEntities(text));
const createConvertedSchema = ({ schema }, convertText) =>
  schema.overwrite(convertText).min(1, 'must contain text besides its HTML markup');

export const NAME = { schema: createConvertedSchema(SHORT_TEXT, convertName) };
export const ADDRESS = {
  schema: createConvertedSchema(MEDIUM_TEXT, convertToPlainText),
  applyHyperlink: prependTarget,
};
export const MESSAGE_BODY = {
  schema: createConvertedSchema(LONG_TEXT, convertToPlainText),
  applyHyperlink: appendTarget,
};
export const RICH_TEXT = {
  schema: LONG_TEXT.schema.transform((source) => sanitiseRichText(source) || null),
  applyHyperlink: appendTarget,
};
export const DESCRIPTION = {
  schema: LONG_TEXT.schema.transform((source) => {
    const text = convertToPlainText(source) || null;
    return { text, html: text && sanitiseRichText(source) };
  }),
  applyHyperlink: appendTarget,
};

export const LINK = {
  schema: MEDIUM_TEXT.schema
    .overwrite((text) => completeUrl(decodeEntities(text)))
    .refine(isWebUrl, 'must be one web address, such as https://meet.example.com/123'),
  applyHyperlink: replaceWithTarget,
};

export const EMAIL = {
  schema: createTextSchema(MAX_EMAIL_LENGTH)
    .overwrite(canonicaliseEmail)
    .refine(isValidEmail, 'must be one e-mail address, such as name@example.com'),
};

export const LANGUAGE_TAG = {
  // Intl alone would accept "German", as a language subtag of six letters.
  schema: SHORT_TEXT.schema
    .regex(
      /^[A-Za-z]{2,3}([-_][A-Za-z]{4})?([-_]([A-Za-z]{2}|\d{3}))?$/,
      'must be a language tag, such as de or de-AT',
    )
    .transform((tag) => Intl.getCanonicalLocales(tag.replaceAll('_', '-'))[0]),
};

export const SESSION_DAYS = {
  schema: SHORT_TEXT.schema
    .refine((text) => listWeekdayNumbers(text).length > 0, 'must be daily, weekdays or days such as Mon|Wed')
    .transform(canonicaliseSessionDays),
};

export const FLAG = {
  schema: z.preprocess(
    (cell) => FLAG_VALUES.get(String(cell).toLowerCase()) ?? cell,
    z.boolean('must be yes or no (true, false, 1 and 0 also work)'),
  ),
};

function correctTimeZoneCase(timeZone) {
  // ICU also resolves current names to former ones, such as Kyiv to Kiev, which the app must not show.
  const resolvedName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  return resolvedName.toLowerCase() === timeZone.toLowerCase() ? resolvedName : timeZone;
}

export const TIME_ZONE = {
  schema: IDENTIFIER.schema
    .refine(isTimeZoneName, 'must be a time zone name such as Europe/London')
    .transform(correctTimeZoneCase),
};

const dateTextSchema = createTextSchema(100).describe(
  'ISO 8601 date or time; local to the venue without an offset',
);
export const START_INSTANT = { schema: dateTextSchema, isInstant: true, isEndOfDay: false };
export const END_INSTANT = { schema: dateTextSchema, isInstant: true, isEndOfDay: true };

function parseDecimal(cell) {
  const text = String(cell).replace(',', '.').replace('−', '-').replace(/°$/, '');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text) : cell;
}

export function createCoordinateType(maxDegrees) {
  const message = `must be a number from -${maxDegrees} to ${maxDegrees}, such as 51.4545`;
  return { schema: z.preprocess(parseDecimal, z.number(message).min(-maxDegrees).max(maxDegrees)) };
}

/** Creates the type of a column that holds one of `values`, or a key of `aliases`, in any spelling. */
export function createEnumerationType(values, aliases = {}) {
  const valuesBySpelling = new Map([
    ...values.map((value) => [normaliseName(value), value]),
    ...Object.entries(aliases),
  ]);
  return {
    schema: z.preprocess(
      (cell) => valuesBySpelling.get(cell) ?? valuesBySpelling.get(normaliseName(String(cell))) ?? cell,
      z.enum(values, `must be one of ${values.join(', ')}`),
    ),
  };
}
