import express from 'express';
import { z } from 'zod';
import { isValidEmail, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../utils/domain/credentials.js';
import { createValidationError } from '../errors.js';
import { createPageContext } from '../i18n.js';
import { createDisconnectSignal } from '../middleware/disconnectSignal.js';
import { parseJsonBody } from '../middleware/parseJsonBody.js';
import { createPasswordResetService } from '../services/passwordReset.js';
import {
  renderExpiredLinkPage,
  renderForgotPasswordPage,
  renderLinkLimitPage,
  renderLinkSentPage,
  renderPasswordFormPage,
  renderPasswordSavedPage,
} from '../templates/passwordPages.js';
import { createTextSchema } from '../textSchema.js';
import { definePageRoute } from './pageRoutes.js';
import { emailSchema, tokenSchema } from './schemas.js';

const PASSWORD_RULE = `must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`;

function hasValidLength(password) {
  const characterCount = [...password].length;
  return characterCount >= MIN_PASSWORD_LENGTH && characterCount <= MAX_PASSWORD_LENGTH;
}

// A form submission is answered with a page, also when it fails.
function detectFormSubmission(request, response, next) {
  response.locals.isPage = Boolean(request.is('urlencoded'));
  next();
}

const middleware = [detectFormSubmission, parseJsonBody, express.urlencoded({ limit: '8kb' })];

export function createPasswordResetRoutes({ config, database }) {
  const { requestReset, findTokenOwner, resetPassword, findCompletedReset } = createPasswordResetService({
    database,
  });

  async function submitForgotForm({ email, ipAddress }, response) {
    // The language of the address's participant would reveal that it has an account.
    const context = createPageContext(config, response.req);
    if (!isValidEmail(email)) {
      return response.status(400).send(renderForgotPasswordPage(context, { email, isEmailRejected: true }));
    }
    try {
      await requestReset({ email, ipAddress });
      response.status(202).send(renderLinkSentPage(context, { email }));
    } catch (error) {
      if (error.code !== 'rate_limited') throw error;
      response.status(429).set('Retry-After', error.retryAfterSeconds).send(renderLinkLimitPage(context));
    }
  }

  async function submitPasswordForm({ token, password }, response) {
    const owner = await findTokenOwner(token);
    if (owner && !hasValidLength(password)) {
      const context = createPageContext(config, response.req, owner);
      const page = renderPasswordFormPage(context, { token, email: owner.email, isPasswordRejected: true });
      return response.status(400).send(page);
    }
    const submission = { token, password, signal: createDisconnectSignal(response) };
    const account = await resetPassword(submission).catch((error) => {
      if (error.code !== 'invalid_reset_token') throw error;
      // After a double tap or a reload, the browser shows the response to the second submission.
      return findCompletedReset(submission);
    });
    const context = createPageContext(config, response.req, account);
    if (account) response.send(renderPasswordSavedPage(context, account));
    else response.status(400).send(renderExpiredLinkPage(context));
  }

  return [
    definePageRoute({
      path: '/auth/forgot',
      summary: 'Show the page for requesting a link',
      handle: ({ request }, response) =>
        response.send(renderForgotPasswordPage(createPageContext(config, request))),
    }),
    {
      method: 'post',
      path: '/auth/forgot',
      summary: 'Send a link for choosing a password, if the address has an account; at most 5 an hour',
      access: 'public',
      middleware,
      body: z.object({ email: emailSchema }),
      responses: { 202: z.object({}) },
      async handle({ body: { email }, request }, response) {
        const resetRequest = { email, ipAddress: request.ip };
        if (response.locals.isPage) return submitForgotForm(resetRequest, response);
        await requestReset(resetRequest);
        response.status(202).json({});
      },
    },
    definePageRoute({
      path: '/auth/reset',
      summary: 'Show the page for choosing a password; this does not use up the token',
      query: z.object({ token: z.string().default('') }),
      async handle({ query: { token }, request }, response) {
        const owner = await findTokenOwner(token);
        const context = createPageContext(config, request, owner);
        if (owner) response.send(renderPasswordFormPage(context, { token, email: owner.email }));
        else response.status(400).send(renderExpiredLinkPage(context));
      },
    }),
    {
      method: 'post',
      path: '/auth/reset',
      summary: 'Set the password, sign out every device and void every other link',
      access: 'public',
      middleware,
      body: z.object({ token: tokenSchema, password: createTextSchema(1000).describe(PASSWORD_RULE) }),
      responses: { 204: null },
      async handle({ body }, response) {
        if (response.locals.isPage) return submitPasswordForm(body, response);
        if (!hasValidLength(body.password)) {
          throw createValidationError([{ field: 'password', message: PASSWORD_RULE }]);
        }
        await resetPassword({ ...body, signal: createDisconnectSignal(response) });
        response.status(204).end();
      },
    },
  ];
}
