import { z } from 'zod';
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
  /** Completes a route whose `execute(owner)` acts on the owner of the link's token and returns a page. */
  function defineRoute({ execute, ...route }) {
    return definePageRoute({
      ...route,
      query: z.object({ token: z.string().default('') }),
      async handle({ query: { token } }, response) {
        const owner = await findUnsubscribeTokenOwner(database, hashToken(token));
        if (owner) response.send(await execute({ ...owner, token }));
        else response.status(400).send(renderExpiredUnsubscribePage(config));
      },
    });
  }

  const createUpdate = (emailMessages, renderResult) => async (owner) => {
    await updateNotificationPrefs(database, owner.id, { emailMessages });
    return renderResult(config, owner);
  };

  return [
    {
      path: '/unsubscribe',
      summary: 'Show the page for switching off messages by e-mail; this changes nothing',
      execute: (owner) =>
        owner.emailMessages
          ? renderUnsubscribeFormPage(config, owner)
          : renderUnsubscribedPage(config, owner),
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
