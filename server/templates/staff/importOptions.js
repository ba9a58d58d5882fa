import { RECORD_TYPES } from '../../import/recordTypes/recordTypes.js';
import { html } from '../html.js';
import { renderDisclosure } from './components.js';
import { renderCheckbox, renderSelect } from './forms.js';
import { capitaliseText } from './text.js';

// Each `name` is that of the command's option in camel case. `isCommon` ones are shown without a disclosure.

export const IMPORT_FLAGS = [
  {
    name: 'snapshot',
    label: 'Complete export',
    hint: 'In runs that have not ended, cancels the bookings and deletes the sessions that the files lack.',
    isCommon: true,
  },
  {
    name: 'skipInvalid',
    label: 'Skip invalid rows',
    hint: 'Applies the valid rows and lists the others.',
    isCommon: true,
  },
  {
    name: 'noNotify',
    label: 'Tell nobody',
    hint: 'Sends no notice. Invitations wait for the next import.',
  },
  {
    name: 'forceAddresses',
    label: 'Accept unusual address changes',
    hint: 'Whoever has the new address gets the account.',
  },
  { name: 'force', label: 'Accept many cancellations', hint: 'For a complete export that looks cut short.' },
  {
    name: 'forceLabels',
    label: 'Correct answered questions',
    hint: 'For a misspelling only. The answers stay.',
  },
];

export const IMPORT_CHOICES = [
  {
    name: 'format',
    label: 'Format',
    labelsByValue: { '': "Your booking system's export", standard: 'Standard columns' },
    isCommon: true,
  },
  {
    name: 'type',
    label: 'The files contain',
    labelsByValue: {
      '': 'What their names say',
      ...Object.fromEntries(RECORD_TYPES.map(({ name }) => [name, capitaliseText(name)])),
    },
  },
  {
    name: 'dateOrder',
    label: 'Date order',
    labelsByValue: { '': 'Automatic', dmy: 'Day first', mdy: 'Month first' },
  },
  {
    name: 'encoding',
    label: 'Encoding',
    labelsByValue: {
      '': 'Automatic',
      'windows-1252': 'Western European (windows-1252)',
      'windows-1250': 'Central European (windows-1250)',
      'windows-1251': 'Cyrillic (windows-1251)',
      macintosh: 'Mac Roman (macintosh)',
      'utf-16le': 'UTF-16',
    },
  },
];

/** Replaces the command's options in an error `message` with the labels that they have on the page. */
export function replaceOptionNames(message) {
  return message.replaceAll('--dry-run ', '').replace(/(pass )?--([a-z-]+)/gi, (match, verb, optionName) => {
    if (optionName === 'mapping') return "the server's mapping";
    const name = optionName.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
    const option = [...IMPORT_FLAGS, ...IMPORT_CHOICES].find((candidate) => candidate.name === name);
    return option ? `${verb?.replace('pass', 'set').replace('Pass', 'Set') ?? ''}“${option.label}”` : match;
  });
}

export function renderImportOptions({ config }, options = {}) {
  const choices = IMPORT_CHOICES.filter(({ name }) => name !== 'format' || config.importMappingPath);
  function renderFields(isCommon) {
    const isIncluded = (option) => Boolean(option.isCommon) === isCommon;
    return [
      choices
        .filter(isIncluded)
        .map(({ name, label, labelsByValue }) =>
          renderSelect({ name, label, value: options[name], options: Object.entries(labelsByValue) }),
        ),
      html`<div>
        ${IMPORT_FLAGS.filter(isIncluded).map((flag) => renderCheckbox({ ...flag, isChecked: options[flag.name] }))}
      </div>`,
    ];
  }
  const isOpen = [...IMPORT_FLAGS, ...choices].some(({ name, isCommon }) => !isCommon && options[name]);
  return [renderFields(true), renderDisclosure({ label: 'More options', isOpen }, renderFields(false))];
}
