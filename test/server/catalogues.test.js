import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { CATALOGUES, createI18n, SOURCE_LANGUAGE } from '../../utils/domain/createI18n.js';

const CATALOGUE_DIRECTORY = 'utils/domain/languages';
const SOURCE_DIRECTORIES = ['app', 'components', 'constants', 'hooks', 'server', 'services', 'utils'];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

// Every text may name the app.
const listParameters = (text) =>
  [...new Set(text.match(/\{+[^{}]*\}+|[{}]/g))].filter((parameter) => parameter !== '{{appName}}').sort();

const sourceTexts = new Map(flattenTexts(CATALOGUES[SOURCE_LANGUAGE]));
const keys = [...new Set([...sourceTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')))];

for (const [language, catalogue] of Object.entries(CATALOGUES)) {
  const texts = new Map(flattenTexts(catalogue));

  test(`${language} has every key, each plural form that the language needs, and nothing else`, () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = keys.flatMap((key) =>
      sourceTexts.has(key) ? key : pluralCategories.map((category) => `${key}_${category}`),
    );
    assert.deepEqual(
      {
        missingKeys: expectedKeys.filter((key) => !texts.get(key)?.trim()),
        surplusKeys: [...texts.keys()].filter((key) => !expectedKeys.includes(key)),
      },
      { missingKeys: [], surplusKeys: [] },
    );
  });

  test(`${language} has the parameters of the source text in every text`, () => {
    for (const [key, text] of texts) {
      const sourceText = sourceTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      assert.deepEqual([key, listParameters(text)], [key, listParameters(sourceText)]);
    }
  });
}

test('every catalogue file is registered', () => {
  const expectedNames = ['catalogues', ...Object.keys(CATALOGUES)].map((name) => `${name}.js`);
  assert.deepEqual(readdirSync(CATALOGUE_DIRECTORY).sort(), expectedNames.sort());
});

test('the code uses every key, and no key that the catalogues lack', () => {
  const code = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  )
    .filter((filePath) => /\.jsx?$/.test(filePath) && !filePath.startsWith(CATALOGUE_DIRECTORY))
    .concat('app.config.js')
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
  // A reference is a key, or a group whose members are chosen at run time.
  const sections = Object.keys(CATALOGUES[SOURCE_LANGUAGE]).join('|');
  const references = [
    // LanguageService reads it from every catalogue at once.
    'language.name',
    ...code.match(new RegExp(String.raw`(?<=')(${sections})\.(?!(csv|jpg)')[\w.]+(?=')`, 'g')),
    ...code.match(/(?<=\bt\(\s*')[^']+|(?<=\bt\(`)\w+(?=\.\$)/g),
  ];
  const isMatch = (key, reference) => key === reference || key.replace(/\.\w+$/, '') === reference;

  assert.deepEqual(
    {
      unusedKeys: keys.filter((key) => !references.some((reference) => isMatch(key, reference))),
      missingKeys: references.filter((reference) => !keys.some((key) => isMatch(key, reference))),
    },
    { unusedKeys: [], missingKeys: [] },
  );
});

for (const course of [
  '{{day}}',
  '{{appName}} {{- day}}',
  '$t(common.back)',
  '<b>A & "B"</b>',
  "$& $1 $' $$",
  '{{',
]) {
  test(`the parameter ${course} stays literal`, () => {
    assert.equal(
      createI18n('en').t('schedule.overlapOnDay', { course, day: '9 March}}' }),
      `Overlaps with ${course} on 9 March}}`,
    );
  });
}
