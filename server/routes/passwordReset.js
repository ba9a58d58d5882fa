import express from 'express';
import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../utils/domain/credentials.js';
import { createValidationError } from '../errors.js';
import { parseJsonBody } from '../middleware/parseJsonBody.js';
import { createPasswordResetService } from '../services/passwordReset.js';
import {
  renderExpiredLinkPage,
  renderLinkSentPage,
  renderPasswordFormPage,
  renderPasswordSavedPage,
} from '../templates/passwordPages.js';
import { createTextSchema } from '../textSchema.js';
import { emailSchema, tokenSchema } from './schemas.js';

const PASSWORD_RULE = `must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`;

function hasValidLength(password) {
  const characterCount = [...password].length;
  return characterCount >= MIN_PASSWORD_LENGTH && characterCount <= MAX_PASSWORD_LENGTH;
}

// A browser navigation or form submission is answered with a page, also when it fails.
function detectPageRequest(request, response, next) {
  response.locals.isPage = request.method !== 'POST' || Boolean(request.is('urlencoded'));
  next();
}

const middleware = [detectPageRequest, parseJsonBody, express.urlencoded({ limit: '8kb' })];

export function createPasswordResetRoutes({ config, database }) {
  const { requestReset, findTokenOwner, resetPassword } = createPasswordResetService({ database });

  async function submitPasswordForm({ token, password }, response) {
    const owner = await findTokenOwner(token);
    if (!owner) return response.status(400).send(renderExpiredLinkPage(config));
    if (!hasValidLength(password)) {
      const page = renderPasswordFormPage(config, { token, email: owner.email, isPasswordRejected: true });
      return response.status(400).send(page);
    }
    await resetPassword({ token, password });
    response.send(renderPasswordSavedPage(config, owner));
  }

  return [
    {
      method: 'post',
      path: '/auth/forgot',
      summary: 'Send a link for choosing a password, if the address has an account',
      access: 'public',
      middleware,
      body: z.object({ email: emailSchema }),
      responses: { 202: z.object({}) },
      async handle({ body, request }, response) {
        await requestReset({ email: body.email, ipAddress: request.ip });
        response.status(202).send(response.locals.isPage ? renderLinkSentPage(config, body) : {});
      },
    },
    {
      method: 'get',
      path: '/auth/reset',
      summary: 'Show the page for choosing a password; this does not use up the token',
      access: 'public',
      middleware: [detectPageRequest],
      query: z.object({ token: z.string().default('') }),
      responses: { 200: 'text/html' },
      async handle({ query: { token } }, response) {
        const owner = await findTokenOwner(token);
        if (owner) response.send(renderPasswordFormPage(config, { token, email: owner.email }));
        else response.status(400).send(renderExpiredLinkPage(config));
      },
    },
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
        await resetPassword(body);
        response.status(204).end();
      },
    },
  ];
}
