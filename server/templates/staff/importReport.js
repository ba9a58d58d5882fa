import { formatImportError } from '../../cli/formatImportReport.js';
import { SUMMARY_LABELS } from '../../import/createSummary.js';
import { RECORD_TYPES } from '../../import/recordTypes/recordTypes.js';
import { html } from '../html.js';
import {
  renderCard,
  renderDisclosure,
  renderLines,
  renderList,
  renderNote,
  renderRow,
} from './components.js';
import { replaceOptionNames } from './importOptions.js';
import { capitaliseText, formatNumber } from './text.js';

const ACTION_LABELS = { created: 'New', updated: 'Changed', deleted: 'Deleted', unchanged: 'Same' };
// `report.outgoing` has these in more detail.
const OUTGOING_SUBJECTS = ['invitation', 'changeNotice', 'certificateNotice', 'deliveredMessage'];

/** `groups` are `{ label, count, lines }`, where `lines` has the first of the `count` records. */
function renderGroups(groups, { isOpen } = {}) {
  const disclosures = groups
    .filter(({ count }) => count > 0)
    .map(({ label, count, lines = [] }) =>
      renderDisclosure({ label, count, isOpen: isOpen && count <= 5 }, renderLines(lines, count)),
    );
  return disclosures.length > 0 && html`<div>${disclosures}</div>`;
}

export function renderImportErrorCard({ errors, errorCount }, title = 'Errors') {
  const lines = errors
    .map((error) => ({ ...error, message: replaceOptionNames(error.message) }))
    .map((error) => (error.file ? formatImportError(error) : error.message));
  return lines.length > 0 && renderCard({ title, count: errorCount }, renderLines(lines, errorCount));
}

function renderRecordCard(report) {
  const typeNames = RECORD_TYPES.map(({ name }) => name).filter((name) => report[name]);
  const getCount = (typeName, action) => report[typeName][`${action}Count`] ?? 0;
  const actions = Object.keys(ACTION_LABELS).filter(
    (action) => action !== 'deleted' || typeNames.some((typeName) => getCount(typeName, action)),
  );
  const renderCell = (count) => html`<td class="${count === 0 && 'note'}">${formatNumber(count)}</td>`;
  const renderType = (typeName) =>
    html`<tr>
      <th scope="row">${capitaliseText(typeName)}</th>
      ${actions.map((action) => renderCell(getCount(typeName, action)))}
    </tr>`;
  const groups = typeNames.flatMap((typeName) =>
    Object.entries(report.records[typeName]).map(([action, lines]) => ({
      label: `${ACTION_LABELS[action]} ${typeName}`,
      count: getCount(typeName, action),
      lines,
    })),
  );
  return renderCard(
    { title: 'Records' },
    html`<table>
      <thead>
        <tr>
          <th scope="col">Type</th>
          ${actions.map((action) => html`<th scope="col">${ACTION_LABELS[action]}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${typeNames.map(renderType)}
      </tbody>
    </table>`,
    renderGroups(groups),
  );
}

function renderAddressChangeCard({ addressChanges }) {
  const renderChange = ({ id, fullName, previousEmail, email }) =>
    renderRow({
      title: `${fullName} (${id})`,
      details: [`${previousEmail ?? 'No address'} → ${email ?? 'no address of their own'}`],
    });
  return (
    addressChanges.length > 0 &&
    renderCard(
      { title: 'Changed addresses', count: addressChanges.length },
      renderNote("Whoever has the new address gets that person's account, and the old one is signed out."),
      renderList(addressChanges.map(renderChange)),
    )
  );
}

function renderOutgoingCard({ outgoing, deliveredMessageCount, records }) {
  const groups = [
    ...outgoing.map(({ title, count, emails }) => ({ label: title, count, lines: emails })),
    { label: 'Messages', count: deliveredMessageCount, lines: records.deliveredMessage },
  ];
  return renderCard(
    { title: 'Outgoing notices' },
    renderGroups(groups, { isOpen: true }) || renderNote('No invitation, notice or message.'),
  );
}

function renderRemarkCard(report) {
  const disclosures = renderGroups(
    [
      ...Object.entries(SUMMARY_LABELS)
        .filter(([subject]) => !OUTGOING_SUBJECTS.includes(subject))
        .map(([subject, label]) => ({
          label,
          count: report[`${subject}Count`],
          lines: report.records[subject],
        })),
      ...report.ignoredColumns.map(({ file, columns }) => ({
        label: `Ignored columns in ${file}`,
        count: columns.length,
        lines: columns,
      })),
      { label: 'Ignored worksheets', count: report.ignoredFiles.length, lines: report.ignoredFiles },
    ],
    { isOpen: true },
  );
  return disclosures && renderCard({ title: 'Also worth knowing' }, disclosures);
}

/** Returns the cards for a report of importStagedUpload, the riskiest first. */
export function renderImportReport(report) {
  return [
    renderImportErrorCard(report, 'Errors in skipped rows'),
    renderAddressChangeCard(report),
    renderRecordCard(report),
    renderOutgoingCard(report),
    renderRemarkCard(report),
  ];
}
