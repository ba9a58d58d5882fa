import { BRAND } from '../../../brand.js';
import { STAFF_I18N } from '../../i18n.js';
import { renderEmail } from '../emailLayout.js';

export const buildStaffLinkUrl = ({ publicUrl }, token) => `${publicUrl}/staff/link?token=${token}`;

export function renderStaffSignInEmail(config, token) {
  return renderEmail(
    { config, i18n: STAFF_I18N },
    {
      subject: `Sign in to the ${BRAND.appName} staff pages`,
      paragraphs: [`You asked to sign in to the staff pages of ${config.provider.name}.`],
      action: { label: 'Open the staff pages', url: buildStaffLinkUrl(config, token) },
      notes: [
        'The link works once and is valid for 15 minutes.',
        'If you did not ask for this, ignore this e-mail.',
      ],
      hasContactLine: false,
    },
  );
}
