import { TEST_PASSWORD } from './fixtures.js';
import { extractPasswordToken } from './startTestServer.js';

/** Sets a password through the first e-mail that `server` sent to `email`, and signs in with it. */
export async function acceptInvitation(server, email) {
  const token = extractPasswordToken((await server.listEmails(email))[0]);
  await server.api.post('/auth/reset').send({ token, password: TEST_PASSWORD }).expect(204);
  return server.signIn({ email });
}
