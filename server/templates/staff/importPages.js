import { html } from '../html.js';
import {
  renderActions,
  renderBanner,
  renderCard,
  renderColumns,
  renderLinkButton,
  renderNote,
} from './components.js';
import { renderButton, renderFileInput, renderForm, renderHiddenField } from './forms.js';
import { renderImportOptions } from './importOptions.js';
import { renderImportErrorCard, renderImportReport } from './importReport.js';
import { renderStaffPage } from './layout.js';
import { buildUploadPath } from './paths.js';
import { renderImportHistoryCard } from './statusCards.js';

const STATE_TEXTS = {
  checking: { title: 'Checking the files' },
  applying: { title: 'Applying the import' },
  checked: {
    title: 'Dry run',
    banner: [
      'primary',
      'Nothing has been stored or sent yet',
      'Applying the import does exactly what this page shows.',
    ],
  },
  changed: {
    title: 'Dry run',
    banner: [
      'warning',
      'Not applied: the data has changed since your dry run',
      'This is what the import would do now. Check it, then apply it again.',
    ],
  },
  applied: {
    title: 'Import applied',
    banner: ['success', 'The import has been applied', 'Participants see the changes in their app.'],
  },
  rejected: {
    title: 'Import rejected',
    banner: [
      'error',
      'Nothing was imported',
      'Correct the files and upload them again, or change the options and check again.',
    ],
  },
  interrupted: {
    title: 'Import interrupted',
    banner: [
      'error',
      'The server could not finish this import',
      'Nothing was imported. Your files are still here, so you can check them again.',
    ],
  },
};

export function renderImportPage(viewer, attempts) {
  const hint = viewer.config.importMappingPath
    ? 'CSV or xlsx, as your booking system exports them.'
    : 'CSV or xlsx. Name each file or worksheet after what it holds, such as participants, runs or enrolments.';
  const uploadForm = renderForm(
    viewer,
    { action: '/staff/import', hasFiles: true },
    renderFileInput({ label: 'Files', accept: '.csv,.tsv,.xlsx', hint }),
    renderImportOptions(viewer),
    renderActions(renderButton('Upload and check')),
  );
  return renderStaffPage(
    viewer,
    {
      title: 'Import',
      subtitle: 'You see what would change, and who would be told, before anything is stored.',
    },
    renderColumns(
      'left',
      renderCard({ title: 'Upload an export' }, uploadForm),
      renderImportHistoryCard(viewer, 'Recent imports', attempts),
    ),
  );
}

function renderProgressCard({ id, processedRowCount, totalRowCount }) {
  const percentage = Math.floor((processedRowCount / totalRowCount) * 100);
  const text =
    totalRowCount > 0 ? `${percentage}% of the rows` : 'Reading the files, or waiting for another import';
  return renderCard(
    {},
    html`<label class="progress" data-progress
      ><strong>${text}</strong
      ><progress max="100" ${totalRowCount > 0 && html`value="${percentage}"`}></progress
    ></label>`,
    renderNote('You can leave this page. Overview leads back to it.'),
    html`<noscript>${renderLinkButton('Refresh', buildUploadPath(id))}</noscript>`,
  );
}

function renderDecisionForm(viewer, { id, state, outcomeHash }) {
  const uploadPath = buildUploadPath(id);
  const isApplicable = ['checked', 'changed'].includes(state);
  const discardButton = renderButton(isApplicable ? 'Discard upload' : 'Upload other files', {
    variant: isApplicable ? 'text destructive' : 'primary',
    formaction: `${uploadPath}/discard`,
  });
  return renderForm(
    viewer,
    { action: `${uploadPath}/apply` },
    renderHiddenField('outcomeHash', outcomeHash),
    renderActions(isApplicable && renderButton('Apply import'), discardButton),
  );
}

export function renderImportReviewPage(viewer, upload) {
  const { id, state, files, options, report } = upload;
  const { title, banner } = STATE_TEXTS[state] ?? STATE_TEXTS.interrupted;
  const page = { title, section: 'Import', subtitle: files.map(({ name }) => name).join(', ') };
  if (!banner) return renderStaffPage(viewer, page, renderProgressCard(upload));
  if (state === 'applied') {
    return renderStaffPage(viewer, page, renderBanner(...banner), renderImportReport(report));
  }

  const optionCard = renderCard(
    { title: 'Options' },
    renderForm(
      viewer,
      { action: `${buildUploadPath(id)}/check` },
      renderImportOptions(viewer, options ?? {}),
      renderNote('A changed option counts only after you check again.'),
      renderActions(renderButton('Check again', { variant: 'secondary' })),
    ),
  );
  const resultCards =
    report && (state === 'rejected' ? renderImportErrorCard(report) : renderImportReport(report));
  return renderStaffPage(
    viewer,
    { ...page, actions: renderDecisionForm(viewer, upload) },
    renderBanner(...banner),
    resultCards ? renderColumns('left', resultCards, optionCard) : optionCard,
  );
}
