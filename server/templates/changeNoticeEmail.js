import { BRAND } from '../../brand.js';
import { renderEmail } from './emailLayout.js';

export function renderChangeNoticeEmail(config, { fullName, courseTitle, title, body }) {
  return renderEmail(config, {
    subject: `${title}: ${courseTitle}`,
    paragraphs: [`Hello ${fullName},`, ...body.split('\n')],
    notes: [`The ${BRAND.appName} app always shows the current times and places.`],
  });
}
