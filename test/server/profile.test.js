import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { assertApiError, listItems } from '../support/assertions.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { createImage } from '../support/images.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const putAvatar = (participant, bytes) =>
  participant.api.put('/me/avatar').attach('avatar', bytes, 'photo.jpg');
const setMarketing = (participant, marketingOptIn) =>
  participant.api.patch('/me').send({ marketingOptIn }).expect(200);

test('a sideways photo with a GPS position is stored upright, bounded and without metadata', async () => {
  const participant = await server.insertParticipant();
  const photo = await createImage(2000, 1000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { body } = await putAvatar(participant, photo).expect(200);
  const { width, height, exif, orientation } = await sharp(
    (await participant.api.get(body.avatarUrl)).body,
  ).metadata();
  assert.deepEqual([width, height, exif, orientation], [512, 1024, undefined, undefined]);
});

test('another format or a truncated image named photo.jpg is refused', async () => {
  const participant = await server.insertParticipant();
  const invalidImages = [
    await createImage(8, 8).webp().toBuffer(),
    await createImage(8, 8).gif().toBuffer(),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
    (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 600),
  ];
  for (const bytes of invalidImages) {
    await assertApiError(putAvatar(participant, bytes), 415, 'unsupported_media_type');
  }
});

test('a replaced photo gets a new avatarUrl, and a removed one leaves no file', async () => {
  const participant = await server.insertParticipant();
  const initialPaths = await server.listStoredPaths();
  const photo = await createImage(8, 8).png().toBuffer();
  const previousUrl = (await putAvatar(participant, photo)).body.avatarUrl;
  const currentUrl = (await putAvatar(participant, photo)).body.avatarUrl;
  await participant.api.get(previousUrl).expect(404);
  await participant.api.get(currentUrl).expect(200);
  assert.equal((await participant.api.delete('/me/avatar')).body.avatarUrl, null);
  assert.deepEqual(await server.listStoredPaths(), initialPaths);
});

test('marketingOptIn is returned at sign-in, and an import does not touch it', async () => {
  const participant = await server.insertParticipant();
  const { id, email } = participant;
  await setMarketing(participant, true);
  await server.importRows({ participants: [{ id, email, fullName: 'Renamed', marketingOptIn: false }] });
  const { body } = await server.api.post('/auth/login').send({ email, password: TEST_PASSWORD });
  assert.equal(body.participant.marketingOptIn, true);
});

test('a marketing message reaches only those who were opted in at its delivery', async () => {
  const participant = await server.insertParticipant();
  await server.insertMessage({ audience: 'marketing', title: 'Before' });
  await setMarketing(participant, true);
  await server.insertMessage({ audience: 'marketing', title: 'During' });
  const sentAt = new Date().toISOString();
  await setMarketing(participant, false);
  await server.insertMessage({ audience: 'marketing', title: 'Backdated', sentAt });
  assert.deepEqual(await listItems(participant, '/messages', 'title'), ['During']);
});
