import { randomUUID } from 'node:crypto';
import { convert as convertHtmlToText } from 'html-to-text';
import supertest from 'supertest';
import { insertStaffMember } from '../../server/queries/staffMembers.js';
import { generateId } from './fixtures.js';
import { waitUntil } from './waitUntil.js';

const TEXT_OPTIONS = {
  wordwrap: false,
  baseElements: { selectors: ['main'] },
  selectors: ['a', 'h1', 'h2', 'h3', 'th', 'td', 'dt', 'dd'].map((selector) => ({
    selector,
    format: 'block',
  })),
};

/** Returns the visible text of a page's `response` on one line. */
export const readPageText = ({ text }) => convertHtmlToText(text, TEXT_OPTIONS).replace(/\s+/g, ' ');
export const readFieldValue = ({ text }, name) => text.match(new RegExp(`name="${name}" value="([^"]*)"`))[1];

let linkRequestCount = 0;

/** Adds the staff member `email` and resolves with the token of the link that the sign-in form sends them. */
export async function requestStaffToken(server, email) {
  await insertStaffMember(server.database, email);
  await server.api
    .post('/staff/sign-in')
    .set('X-Forwarded-For', `2001:db8:${++linkRequestCount}::1`)
    .type('form')
    .send({ email })
    .expect(200);
  return (await server.listEmails(email)).at(-1).text.match(/\/staff\/link\?token=([\w-]+)/)[1];
}

/** Returns the requests of a browser that has `cookie`, to the server at `url`. */
export function createStaffClient(url, { cookie, csrfToken }) {
  const api = supertest.agent(url).set('Cookie', cookie);
  const getPage = (path) => api.get(path).expect(200);

  return {
    api,
    getPage,
    getText: async (path) => readPageText(await getPage(path)),
    submitForm: (path, fields) =>
      api
        .post(path)
        .type('form')
        .send({ csrfToken, pageId: randomUUID(), ...fields }),
    uploadFiles(path, contentsByName, fields) {
      const request = api.post(path).field({ csrfToken, ...fields });
      for (const [name, content] of Object.entries(contentsByName)) {
        request.attach('files', Buffer.from(content), name);
      }
      return request;
    },
    /** Resolves with the page of an upload once it no longer shows progress. */
    waitForResult: (uploadPath) =>
      waitUntil(async () => {
        const page = await getPage(uploadPath);
        return !page.text.includes('<progress') && page;
      }, 120_000),
  };
}

/** Submits the `token` of a link to the server at `url`, and resolves with a signed-in client. */
export async function redeemStaffToken(url, token) {
  const { headers } = await supertest(url).post('/staff/link').type('form').send({ token }).expect(303);
  const [cookie] = headers['set-cookie'][0].split(';');
  const csrfToken = readFieldValue(
    await supertest(url).get('/staff/activity').set('Cookie', cookie),
    'csrfToken',
  );
  return { cookie, csrfToken, ...createStaffClient(url, { cookie, csrfToken }) };
}

export async function signInStaff(server, email = `${generateId('staff')}@example.com`) {
  return { email, ...(await redeemStaffToken(server.url, await requestStaffToken(server, email))) };
}

/** Resolves with the path to which `request` redirects. */
export const getRedirectPath = async (request) => (await request.expect(303)).headers.location;
