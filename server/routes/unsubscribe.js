import { z } from 'zod';
import { createPageContext } from '../i18n.js';
import { updateNotificationPrefs } from '../queries/notificationPrefs.js';
import { findUnsubscribeTokenOwner } from '../queries/unsubscribeTokens.js';
import { hashToken } from '../services/tokens.js';
import {
  renderExpiredUnsubscribePage,
  renderResubscribedPage,
  renderUnsubscribedPage,
  renderUnsubscribeFormPage,
} from '../templates/unsubscribePages.js';
import { definePageRoute } from './pageRoutes.js';

export function createUnsubscribeRoutes({ config, database }) {
  /** Completes a route whose `execute(context, owner)` acts on the owner of the link's token and returns a page. */
  function defineRoute({ execute, ...route }) {
    return definePageRoute({
      ...route,
      query: z.object({ token: z.string().default('') }),
      async handle({ query: { token }, request }, response) {
        const owner = await findUnsubscribeTokenOwner(database, hashToken(token));
        const context = createPageContext(config, request, owner);
        if (owner) response.send(await execute(context, { ...owner, token }));
        else response.status(400).send(renderExpiredUnsubscribePage(context));
      },
    });
  }

  const createUpdate = (emailMessages, renderResult) => async (context, owner) => {
    await updateNotificationPrefs(database, owner.id, { emailMessages });
    return renderResult(context, owner);
  };

  return [
    {
      path: '/unsubscribe',
      summary: 'Show the page for switching off messages by e-mail; this changes nothing',
      execute: (context, owner) =>
        owner.emailMessages
          ? renderUnsubscribeFormPage(context, owner)
          : renderUnsubscribedPage(context, owner),
    },
    {
      method: 'post',
      path: '/unsubscribe',
      summary: 'Switch off messages by e-mail (RFC 8058); the body is ignored',
      execute: createUpdate(false, renderUnsubscribedPage),
    },
    {
      method: 'post',
      path: '/resubscribe',
      summary: 'Switch messages by e-mail on again',
      execute: createUpdate(true, renderResubscribedPage),
    },
  ].map(defineRoute);
}
