import { expect } from '@playwright/test';
import { test } from '../support/browser/test.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { PROJECT_DIRECTORY } from '../support/processes.js';
import { extractPasswordToken } from '../support/startTestServer.js';

const EXPORT_DIRECTORY = `${PROJECT_DIRECTORY}/docs/examples/flat`;

test('a participant of a flat export follows the invitation and sees her one course', async ({
  app,
  server,
}) => {
  const email = 'ines.duarte@example.com';
  const { exitCode } = await server.runAdmin(
    'import',
    EXPORT_DIRECTORY,
    '--mapping',
    `${EXPORT_DIRECTORY}/mapping.json`,
  );
  expect(exitCode).toBe(0);

  const [invitation] = await server.listEmails(email);
  const passwordPage = await app.page.context().newPage();
  await passwordPage.goto(`${server.url}/auth/reset?token=${extractPasswordToken(invitation)}`);
  await passwordPage.getByRole('textbox').fill(TEST_PASSWORD);
  await passwordPage.getByRole('button').click();
  await passwordPage.getByRole('textbox').waitFor({ state: 'detached' });
  await passwordPage.close();

  await app.signIn({ email });
  await expect(app.getControl(/Confirmed$/)).toHaveText([/Foundry House/]);
});
