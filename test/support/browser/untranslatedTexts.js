import { Info } from 'luxon';
import { BRAND } from '../../../brand.js';
import { CATALOGUES } from '../../../utils/domain/createI18n.js';

const PROVIDER_TEXT_QUERY = `
  SELECT concat_ws(' ', title, description, category, city) AS text FROM course
  UNION ALL SELECT concat_ws(' ', instructor, room, join_url) FROM course_run
  UNION ALL SELECT concat_ws(' ', title, room, join_url) FROM course_session
  UNION ALL SELECT concat_ws(' ', name, upper(file_extension)) FROM document
  UNION ALL SELECT title FROM evaluation
  UNION ALL SELECT answers::text FROM evaluation_response
  UNION ALL SELECT concat_ws(' ', title, body) FROM message WHERE notice_kind IS NULL
  UNION ALL SELECT concat_ws(' ', full_name, email, regexp_replace(full_name, '[^A-Z]', '', 'g')) FROM participant
  UNION ALL SELECT concat_ws(' ', label, options, low_label, high_label) FROM question
  UNION ALL SELECT concat_ws(' ', name, address, city) FROM venue`;

// Intl has no data for the pseudo-language, so the server's dates are in the language of its process.
const DATE_WORD_PATTERN = new RegExp(
  `\\b(${[...Info.monthsFormat(), ...Info.weekdaysFormat(), '[AP]M'].join('|')})\\b`,
  'gi',
);

/** Runs in the page. Returns what is shown or is read by a screen reader. */
function listPageTexts() {
  return [...document.querySelectorAll('body *:not(textarea)')]
    .filter((element) => element.checkVisibility())
    .flatMap((element) => [
      ...['aria-label', 'placeholder'].map((name) => element.getAttribute(name) ?? ''),
      ...[...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE).map((node) => node.data),
    ]);
}

/**
 * Resolves with the runs of ASCII words on `page`, which is in the pseudo-language, that are not part of the
 * provider's data on `server` or of `typedTexts`. A placeholder without a value counts too.
 */
export async function listUntranslatedTexts(page, server, typedTexts) {
  const rows = await server.database.queryRows(PROVIDER_TEXT_QUERY);
  const { provider } = server.dependencies.config;
  const allowedText = [
    BRAND.appName,
    ...Object.values(CATALOGUES).map(({ language }) => language.name),
    ...Object.values(provider),
    ...typedTexts,
    ...rows.map(({ text }) => text),
  ].join('\n');
  const pageText = (await page.evaluate(listPageTexts)).join('\n').replace(DATE_WORD_PATTERN, '\n');
  const phrases = pageText.match(/\{\{\w+\}\}|[A-Za-z]+( [A-Za-z]+)*/g);
  return [...new Set(phrases)].filter((phrase) => !allowedText.includes(phrase));
}
