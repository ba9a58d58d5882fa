import { z } from 'zod';
import { isValidEmail, MAX_EMAIL_LENGTH, normaliseEmail } from '../../../utils/domain/credentials.js';
import { createTextSchema } from '../../textSchema.js';
import { isTimeZoneName } from '../../timeZones.js';
import { normaliseName } from '../normaliseName.js';
import { sanitiseRichText } from './sanitiseRichText.js';

// A column type has the zod `schema` that parses a trimmed, non-empty cell. The text of an `isInstant` type
// is then converted by parseInstant, which needs the row's time zone.

const FLAG_VALUES = new Map([
  ...['true', 'yes', 'y', 't', '1'].map((spelling) => [spelling, true]),
  ...['false', 'no', 'n', 'f', '0'].map((spelling) => [spelling, false]),
]);

export const IDENTIFIER = {
  schema: createTextSchema(200).refine(
    (text) => !/^\d[.,]\d+E\+\d+$/.test(text),
    'is a number that a spreadsheet has shortened. Format the column as text and export it again',
  ),
};
export const SHORT_TEXT = { schema: createTextSchema(300) };
export const MEDIUM_TEXT = { schema: createTextSchema(2000) };
export const LONG_TEXT = { schema: createTextSchema(50_000) };
export const RICH_TEXT = { schema: LONG_TEXT.schema.transform((text) => sanitiseRichText(text) || null) };

export const EMAIL = {
  schema: createTextSchema(MAX_EMAIL_LENGTH)
    .overwrite(normaliseEmail)
    .refine(isValidEmail, 'must be one e-mail address, such as name@example.com'),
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
