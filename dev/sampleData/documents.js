import { randomBytes } from 'node:crypto';
import { buffer as readAllBytes } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { BRAND } from '../../brand.js';
import { formatRelativeDate } from './relativeDates.js';

const MATERIALS = [
  {
    courseId: 'first-aid',
    name: 'Course handbook',
    text: 'Check for danger, check for a response, call for help.',
  },
  { runId: 'fire-safety', name: 'Course handbook', text: 'A fire needs heat, fuel and oxygen. Remove one.' },
  // Large enough to show the progress of a download.
  { runId: 'fire-safety', name: 'Slides', text: 'Never use water on burning oil.', paddingBytes: 8e6 },
  {
    runId: 'fire-safety',
    name: 'Inspection checklist',
    extension: 'csv',
    text: 'Item,Interval\nAlarm,Weekly\n',
  },
];

const CERTIFICATES = [
  { runId: 'fire-safety', name: 'Fire marshal certificate', publishedDay: -3, expiryDay: 1092 },
  { runId: 'heights', name: 'Harness user card', publishedDay: -334, expiryDay: 30 },
  { runId: 'manual-handling', name: 'Certificate of attendance', publishedDay: -799, expiryDay: -70 },
];

function renderPdf(title, text, paddingBytes) {
  const pdf = new PDFDocument({ size: 'A4' });
  if (paddingBytes) pdf.file(randomBytes(paddingBytes), { name: 'padding', hidden: true });
  pdf.fillColor(BRAND.light.primary).fontSize(28).text(title).moveDown();
  pdf.fillColor('black').fontSize(14).text(text).end();
  return readAllBytes(pdf);
}

/** Returns the `documents` rows for `participant`, and the `openFile` function that supplies their content. */
export async function buildSampleDocuments(participant) {
  const certificates = CERTIFICATES.map(({ publishedDay, expiryDay, ...fields }) => ({
    ...fields,
    kind: 'certificate',
    participantId: participant.id,
    publishedAt: formatRelativeDate(publishedDay),
    expiresAt: formatRelativeDate(expiryDay),
    text: `Awarded to ${participant.fullName} by Northgate Training.`,
  }));

  const documents = [];
  const filesByName = new Map();
  for (const [index, { text, extension = 'pdf', paddingBytes, ...fields }] of [
    ...MATERIALS,
    ...certificates,
  ].entries()) {
    const bytes = extension === 'pdf' ? await renderPdf(fields.name, text, paddingBytes) : Buffer.from(text);
    const file = `document-${index + 1}.${extension}`;
    filesByName.set(file, { sizeBytes: bytes.length, readChunks: () => [bytes] });
    documents.push({
      id: file,
      file,
      kind: 'material',
      participantId: null,
      publishedAt: formatRelativeDate(-6),
      ...fields,
    });
  }
  return { documents, openFile: (file) => filesByName.get(file) };
}
