import { expect } from '@playwright/test';
import sharp from 'sharp';
import { test } from '../support/browser/test.js';
import { createImage } from '../support/images.js';

async function openExplore(app, server) {
  await server.insertCourse({ title: 'Café Hygiene', description: 'For kitchens', category: 'Food' });
  await server.insertCourse({ title: 'Welding', city: 'York' });
  await app.signIn(await server.insertParticipant());
  await app.pressControl('Explore', 'tab');
}

test('a hearted course appears in Wishlist, and removing it by heart or swipe restores the empty state', async ({
  app,
  server,
}) => {
  await openExplore(app, server);
  await app.pressControl('Save Welding to wishlist');
  await app.pressControl('Wishlist');
  await expect(app.getControl('Wishlist', 'heading')).toBeVisible();
  await app.pressControl('Remove Welding from wishlist');
  await expect(app.getText('Your wishlist is empty')).toBeVisible();

  await app.pressControl('Undo');
  const { y } = await app.getControl(/^Welding,/).boundingBox();
  await app.page.mouse.move(280, y + 40);
  await app.page.mouse.down();
  await app.page.mouse.move(60, y + 40, { steps: 20 });
  await app.page.mouse.up();
  await app.pressControl('Explore courses');
  await expect(app.getControl('Save Welding to wishlist')).toBeVisible();
});

test('a catalogue course shows the note and has no booking control', async ({ app, server }) => {
  await openExplore(app, server);
  await app.pressControl(/^Café Hygiene,/);
  await expect(app.page.frameLocator('iframe').getByText('For kitchens')).toBeVisible();
  await expect(app.getText('Booking is not available in the app; contact the provider.')).toBeVisible();
  await expect(app.page.getByRole('button')).toHaveCount(2);
  await expect(app.getControl(/^(Back|Save Café Hygiene to wishlist)$/)).toHaveCount(2);
});

test('search and filters narrow the list', async ({ app, server }) => {
  await openExplore(app, server);
  await app.getControl('Search courses', 'textbox').fill('cafe');
  await expect(app.getControl(/Date to be announced/)).toHaveText([/Café Hygiene/]);
  await app.pressControl('Location');
  await app.pressControl('York', 'radio');
  await expect(app.getText('No courses found')).toBeVisible();
  await app.pressControl('Clear search');
  await expect(app.getControl(/Date to be announced/)).toHaveText([/Welding/]);
});

test('a large photo is compressed, uploaded and shown', async ({ app, server }) => {
  const participant = await server.insertParticipant();
  await app.signIn(participant);
  await app.pressControl('Profile', 'tab');
  await app.pressControl('Change photo');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl('Choose from gallery');
  await (
    await fileChooser
  ).setFiles({
    name: 'a.png',
    mimeType: 'image/png',
    buffer: await createImage(3000, 1500).png().toBuffer(),
  });

  await expect(app.page.getByTestId('profile-photo')).toBeVisible();
  const { avatarUrl } = (await participant.api.get('/me')).body;
  expect(await sharp((await participant.api.get(avatarUrl)).body).metadata()).toMatchObject({
    width: 1024,
    height: 512,
  });
});

test('a double tap on a wishlist heart removes one course, and its toast covers nothing', async ({
  app,
  server,
}) => {
  await openExplore(app, server);
  await app.pressControl('Save Café Hygiene to wishlist');
  await app.pressControl('Save Welding to wishlist');
  await app.pressControl('Wishlist');
  await app.page.setViewportSize({ width: 390, height: 220 });
  await app.getControl('Remove Welding from wishlist').dblclick({ delay: 40 });
  await expect(app.getText('Welding was removed from your wishlist.')).toBeVisible();
  await expect(app.getControl(/^Remove/)).toHaveCount(1);

  const card = app.getControl(/^Café Hygiene,/);
  await card.evaluate((element) => element.scrollIntoView(false));
  const [cardBox, toastBox] = [await card.boundingBox(), await app.page.getByTestId('toast').boundingBox()];
  expect(cardBox.y + cardBox.height).toBeLessThanOrEqual(toastBox.y);
});
