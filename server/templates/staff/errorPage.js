import { ERROR_CATALOGUE } from '../../errors.js';
import { STAFF_I18N } from '../../i18n.js';
import { html } from '../html.js';
import { renderPage } from '../pageLayout.js';
import { renderActions, renderCard, renderLinkButton } from './components.js';
import { renderButton } from './forms.js';
import { renderStaffPage } from './layout.js';
import { formatCount } from './text.js';

function describeError({ code, status, message, retryAfterSeconds }) {
  if (code === 'not_found') {
    return [
      'Not found',
      message === ERROR_CATALOGUE.not_found.message ? 'There is nothing at this address.' : message,
    ];
  }
  if (code === 'csrf_check_failed') {
    return [
      'Nothing was changed',
      'The form was out of date or came from another site. Open its page again and retry.',
    ];
  }
  if (code === 'rate_limited') {
    return [
      'Too many attempts',
      `Use a link that you already have, or try again in ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}.`,
    ];
  }
  return status < 500
    ? ['Nothing was changed', message]
    : ['Something went wrong', 'Try again in a moment. Activity shows whether a change of yours was made.'];
}

/** `viewer` is undefined for an error before or without sign-in. */
export function renderStaffErrorPage(config, viewer, error) {
  const [title, text] = describeError(error);
  const paragraph = html`<p>${text}</p>`;
  if (!viewer) {
    return renderPage({ config, i18n: STAFF_I18N }, title, [
      paragraph,
      renderLinkButton('Go to the staff pages', '/staff'),
    ]);
  }
  const backButton = renderButton('Go back', { type: 'button', 'data-back': true, hidden: true });
  return renderStaffPage(
    viewer,
    { title },
    renderCard({}, paragraph, renderActions(backButton, renderLinkButton('Go to Overview', '/staff'))),
  );
}
