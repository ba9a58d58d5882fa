import { TEST_ACCOUNTS } from '../../../dev/testAccounts.js';
import { findAccountByEmail } from '../../../server/queries/participants.js';
import { inviteAccounts } from '../../../server/services/invitations.js';

const { email } = TEST_ACCOUNTS.empty;
const [PASSWORD_PATH, UNSUBSCRIBE_PATH] = ['/auth/reset', '/unsubscribe'];

async function findEmail(server, path) {
  return (await server.listEmails(email)).findLast(({ text }) => text.includes(`${path}?`));
}

const openPage =
  (path) =>
  ({ app, server }) =>
    app.page.goto(server.url + path);
const showEmail =
  (path) =>
  async ({ app, server }) =>
    app.page.setContent((await findEmail(server, path)).html);
const openEmailLink = (path) => async (context) => {
  const { text } = await findEmail(context.server, path);
  await openPage(text.match(`${path}\\?token=[\\w-]+`)[0])(context);
};
const submitForm =
  (fieldValue) =>
  async ({ app: { page } }) => {
    if (fieldValue) await page.getByRole('textbox').fill(fieldValue);
    await page.getByRole('button').click();
  };
const sendInvitation = async ({ server }) =>
  inviteAccounts(server.dependencies, [await findAccountByEmail(server.database, email)]);
const sendMessage = ({ server }) =>
  server.importRows({
    messages: [
      {
        id: 'parking',
        audience: 'participant',
        participantId: 'empty',
        title: 'Parking',
        body: 'Use the north gate.',
      },
    ],
  });
// An e-mail's inline styles would be blocked by the content security policy of a server page.
const openBlankPage = ({ app }) => app.page.goto('about:blank');

/** The steps, as in TOURS, through the server's own pages and e-mails. */
export const SERVER_PAGE_TOUR = [
  ['invitation e-mail', sendInvitation, openBlankPage, showEmail(PASSWORD_PATH)],
  ['message e-mail', sendMessage, showEmail(UNSUBSCRIBE_PATH)],
  ['unsubscribe page', openEmailLink(UNSUBSCRIBE_PATH)],
  ['unsubscribe page, submitted', submitForm()],
  ['password page', openEmailLink(PASSWORD_PATH)],
  ['password page, submitted', submitForm('a new password')],
  ['expired link page', openPage(`${PASSWORD_PATH}?token=expired`)],
  ['expired link page, submitted', submitForm(email)],
  ['forgot password page', openPage('/auth/forgot')],
  ['home page', openPage('/')],
  ['privacy page', openPage('/privacy')],
];
