import { expect } from '@playwright/test';
import sharp from 'sharp';
import { test } from '../support/browser/test.js';

test('a transparent PNG is stored on white', async ({ app, server }) => {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const image = sharp({ create: { width: 2000, height: 2000, channels: 4, background } });
  const participant = await server.insertParticipant();
  await app.signIn(participant);
  await app.pressControl('Profile', 'tab');
  await app.pressControl('Change photo');
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressControl('Choose from gallery'),
  ]);
  await fileChooser.setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await image.png().toBuffer(),
  });

  await expect(app.page.getByTestId('profile-photo')).toBeVisible();
  const { avatarUrl } = (await participant.api.get('/me')).body;
  const { channels } = await sharp((await participant.api.get(avatarUrl)).body).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
