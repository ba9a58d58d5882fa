import { formatFileSize } from '../../../utils/domain/formatFileSize.js';
import { STAFF_I18N } from '../../i18n.js';
import { describeMatchProblem } from '../../services/fileMatching.js';
import { encodeAudience } from '../../services/stagedDocuments.js';
import { html } from '../html.js';
import {
  renderActions,
  renderBadge,
  renderBanner,
  renderCard,
  renderLines,
  renderList,
  renderNote,
} from './components.js';
import { renderButton, renderForm, renderInput, renderOptions, renderSelect } from './forms.js';
import { renderStaffPage } from './layout.js';
import { buildUploadPath } from './paths.js';
import { formatCount, formatDateSpan, joinDetails } from './text.js';

// Beyond this many options in all, each list starts with its current choice and is filled in when it is used.
const MAX_OPTION_COUNT = 10_000;

function describeAudience({ participant, isCourseWide }) {
  if (!participant) return isCourseWide ? 'Everyone in every run of this course' : 'Everyone in this run';
  const { fullName, email, externalId, status } = participant;
  return `${fullName} (${email ?? externalId})${status === 'no_show' ? ', did not attend' : ''}`;
}

function renderFileRow({ upload, matches, choices, storedDocuments }, audienceOptions, index) {
  const { fileName, audience, name } = choices.documents[index];
  const { problem } = matches[index];
  const isCertificate = upload.kind === 'certificate';
  const needsChoice = problem && !audience;
  const isReplacement = storedDocuments.some(
    (stored) => stored.name === name && encodeAudience(stored) === audience,
  );
  return html`<li class="file-row">
    <div>
      <a href="${buildUploadPath(upload.id)}/files/${index}">${fileName}</a>
      ${renderActions(
        renderNote(formatFileSize(STAFF_I18N, upload.files[index].sizeBytes)),
        needsChoice && renderBadge(describeMatchProblem(matches[index]), 'warning'),
        isReplacement && renderBadge('Replaces the published one', 'primary'),
      )}
    </div>
    ${!isCertificate && renderInput({ name: `name${index}`, label: 'Name in the app', 'aria-label': `Name in the app: ${fileName}`, value: name, maxlength: 200 })}
    ${renderSelect({ name: `audience${index}`, label: 'For', 'aria-label': `For: ${fileName}`, value: audience, options: audienceOptions })}
  </li>`;
}

function renderCertificateFields({ documents: [{ name }], expiresAt }) {
  return html`<div class="filters">
    ${renderInput({ name: 'name', label: 'Name in the app', value: name, required: true, maxlength: 200 })}
    ${renderInput({ name: 'expiresAt', type: 'date', label: 'Valid until (optional)', value: expiresAt, max: '2199-12-31' })}
  </div>`;
}

function renderMissingFileCard({ audiences, choices, storedDocuments }) {
  const coveredAudiences = new Set([
    ...choices.documents.map(({ audience }) => audience),
    ...storedDocuments.map(encodeAudience),
  ]);
  const names = audiences
    .filter((audience) => !coveredAudiences.has(encodeAudience(audience)))
    .map(describeAudience);
  return (
    names.length > 0 &&
    renderCard({ title: 'Without a certificate', count: names.length }, renderLines(names))
  );
}

/** `review` is the result of loadDocumentReview, with the submitted `choices` and an `errorText` after a refusal. */
export function renderDocumentReviewPage(viewer, review) {
  const { upload, run, audiences, choices, errorText } = review;
  const isCertificate = upload.kind === 'certificate';
  const uploadPath = buildUploadPath(upload.id);
  const audienceOptions = [
    ['', 'Nobody: leave this file out'],
    ...audiences.map((audience) => [encodeAudience(audience), describeAudience(audience)]),
  ];
  const sharesOptions = audienceOptions.length * upload.files.length > MAX_OPTION_COUNT;
  const listOptions = (audience) =>
    audienceOptions.filter(([value]) => !sharesOptions || value === '' || value === audience);

  function renderFileCard(title, hasAudience) {
    const rows = choices.documents.flatMap(({ audience }, index) =>
      Boolean(audience) === hasAudience ? [renderFileRow(review, listOptions(audience), index)] : [],
    );
    return rows.length > 0 && renderCard({ title, count: rows.length }, renderList(rows));
  }

  return renderStaffPage(
    viewer,
    {
      title: `Check ${formatCount(upload.files.length, upload.kind)}`,
      section: 'Runs',
      subtitle: joinDetails(run.title, formatDateSpan(run), run.externalId),
    },
    errorText
      ? renderBanner('error', errorText)
      : renderBanner(
          'primary',
          'Nothing is published yet',
          'Check whom each file is for, then publish below.',
        ),
    renderForm(
      viewer,
      { action: `${uploadPath}/publish` },
      sharesOptions &&
        html`<template data-options>${renderOptions(audienceOptions)}</template
          ><noscript
            >${renderNote('To choose other people for this many files, switch on JavaScript or upload fewer at a time.')}</noscript
          >`,
      renderFileCard('Needs your choice', false),
      isCertificate && renderMissingFileCard(review),
      renderFileCard(isCertificate ? 'Matched' : 'Ready', true),
      renderCard(
        {},
        isCertificate && renderCertificateFields(choices),
        renderNote(
          isCertificate
            ? "Publishing completes these people's bookings and tells them. It replaces a certificate that they have under the same name."
            : 'Publishing replaces a material that has the same name and audience.',
        ),
        renderActions(
          renderButton(`Publish ${upload.kind}s`),
          renderButton('Discard upload', {
            variant: 'text destructive',
            formaction: `${uploadPath}/discard`,
            formnovalidate: true,
          }),
        ),
      ),
    ),
  );
}
