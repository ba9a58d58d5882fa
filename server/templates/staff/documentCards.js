import { formatFileSize } from '../../../utils/domain/formatFileSize.js';
import { STAFF_I18N } from '../../i18n.js';
import { renderActions, renderBadge, renderCard, renderCollapsedList, renderRow } from './components.js';
import {
  renderButton,
  renderFileInput,
  renderForm,
  renderWithdrawalForm,
  renderWithdrawButton,
} from './forms.js';
import { buildDocumentPath, buildRunPath } from './paths.js';
import { capitaliseText, formatDate, joinDetails } from './text.js';

const UPLOAD_HINTS = {
  certificate: 'Name each file after its person, by name, address or id. You check the matches next.',
  material: 'You choose their names and who sees them next.',
};

export function renderDocumentWithdrawButton(externalId, subject) {
  return renderWithdrawButton({
    externalId,
    subject,
    consequence: 'The file is deleted, also from phones when they next connect.',
  });
}

function renderDocumentRow(run, document) {
  const { externalId, kind, name, fullName, sizeBytes, expiresAt, isCourseWide, isVisible } = document;
  const audienceText = fullName ? `Only ${fullName}` : isCourseWide && 'Every run of the course';
  return renderRow({
    title: kind === 'certificate' ? fullName : name,
    url: buildDocumentPath(externalId),
    details: [
      joinDetails(
        kind === 'certificate' ? name : audienceText,
        formatFileSize(STAFF_I18N, sizeBytes),
        expiresAt && `Valid until ${formatDate(expiresAt, run.timeZone, 'd LLL yyyy')}`,
      ),
    ],
    trailing: [
      !isVisible && renderBadge('Hidden', 'warning'),
      renderDocumentWithdrawButton(
        externalId,
        `“${name}”${fullName ? ` of ${fullName}` : ''}${isCourseWide ? ' from every run' : ''}`,
      ),
    ],
  });
}

export function renderDocumentCard(viewer, { run, kind, documents }) {
  const runPath = buildRunPath(run.externalId);
  const rows = documents
    .filter((document) => document.kind === kind)
    .map((document) => renderDocumentRow(run, document));
  const isSwitchedOff = kind === 'material' && !run.documentsEnabled;
  return renderCard(
    {
      id: `${kind}s`,
      title: `${capitaliseText(kind)}s`,
      count: rows.length,
      action: isSwitchedOff && renderBadge('Switched off for this run', 'warning'),
    },
    renderForm(
      viewer,
      { action: `${runPath}/${kind}s`, hasFiles: true },
      renderFileInput({
        id: `${kind}-files`,
        label: `${capitaliseText(kind)} files`,
        hint: UPLOAD_HINTS[kind],
      }),
      renderActions(renderButton(`Upload ${kind}s`, { variant: 'secondary' })),
    ),
    rows.length > 0 &&
      renderWithdrawalForm(
        viewer,
        { action: '/staff/documents/withdraw', returnPath: runPath },
        renderCollapsedList(rows),
      ),
  );
}
