import { buildDocument, buildEnrolment } from '../records';
import { pressControl, renderSignedInApp } from './renderApp';

export const listFileNames = ({ device }) =>
  [...device.files.contentsByPath.keys()].map((path) => path.split('/').slice(3).join('/'));

/** Opens the Documents screen of a course that has one document for each of `documentFields`. */
export async function openDocuments(...documentFields) {
  const enrolment = buildEnrolment();
  const documents = documentFields.map((fields) => buildDocument(enrolment, fields));
  const phone = await renderSignedInApp({ enrolments: [enrolment], documents });
  await pressControl(/^First Aid,/);
  await pressControl('Documents');
  return phone;
}
