import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { testOnAndroid, testOnPhones } from '../support/native/createNativePhone.js';
import { buildEnrolment } from '../support/records.js';

testOnPhones('the first start replaces the splash screen with Sign-in', async (phone) => {
  await phone.launchApp();
  phone.assertText('Your courses with Northgate');
  assert.equal(phone.appearance.isSplashVisible, false);
});

testOnPhones('signing in keeps the tokens in the secure store only, and opens the socket', async (phone) => {
  await phone.signIn();
  const [socketAddress, accessToken] = phone.network.socketUrls[0].split('?token=');
  const hasToken = (store) => [...store.values()].some((value) => value.includes(accessToken));
  assert.deepEqual([hasToken(phone.storage.secureItems), hasToken(phone.storage.entries)], [true, false]);
  assert.equal(socketAddress, 'wss://courses.example.com/ws');
});

testOnPhones(
  'an offline start shows the stored courses, and a new connection updates them',
  async (phone) => {
    await phone.signIn({ enrolments: [buildEnrolment()] });
    phone.network.isOnline = false;
    await phone.launchApp();
    phone.assertText('Offline – last updated 08:42');
    phone.assertText('First Aid');

    phone.server.active.enrolments.push(buildEnrolment({ title: 'Fire Safety' }));
    phone.network.changeConnection(true);
    await phone.advanceTime();
    phone.assertText('Fire Safety');
  },
);

for (const version of readdirSync('test/storedData')) {
  testOnPhones(
    `a certificate that version ${version} stored opens offline after the update`,
    async (phone) => {
      const { keyValueEntries, secureItems, files } = JSON.parse(
        readFileSync(`test/storedData/${version}/device.json`),
      );
      const { fileSystem, storage } = phone;
      for (const entry of Object.entries(keyValueEntries)) storage.entries.set(...entry);
      for (const entry of Object.entries(secureItems)) storage.secureItems.set(...entry);
      for (const [path, content] of Object.entries(files)) {
        fileSystem.writeFile(fileSystem.documentDirectory + path, content);
      }
      phone.network.isOnline = false;
      await phone.launchApp();
      await phone.pressControls('Profile', 'Certificates', /^Certificate,.*Available offline$/);
      assert.equal(phone.viewers.openedFiles[0].fileName, 'Certificate.pdf');
    },
  );
}

testOnPhones('a return from the background syncs, and one from a system prompt does not', async (phone) => {
  await phone.signIn();
  phone.server.active.enrolments.push(buildEnrolment());
  for (const [appState, isExpected] of [
    ['inactive', false],
    ['background', true],
  ]) {
    await phone.setAppState(appState);
    await phone.setAppState('active');
    assert.equal(phone.hasControl(/^First Aid,/), isExpected, appState);
  }
});

testOnPhones('times follow the phone into another zone without a restart', async (phone) => {
  await phone.signIn();
  await phone.setAppState('background');
  phone.network.isOnline = false;
  phone.timeZone = 'America/New_York';
  await phone.setAppState('active');
  phone.assertText('Offline – last updated 03:42');
});

testOnPhones('the chosen theme reaches the status bar and system dialogs', async (phone) => {
  const getAppearance = () => [phone.appearance.colorScheme, phone.appearance.statusBarStyle];
  await phone.signIn();
  assert.deepEqual(getAppearance(), ['unspecified', 'dark-content']);
  await phone.pressControls('Profile', 'Dark');
  assert.deepEqual(getAppearance(), ['dark', 'light-content']);
});

testOnAndroid('the navigation bar follows a change of theme', async (phone) => {
  await phone.signIn();
  assert.equal(phone.appearance.navigationBarStyle, 'dark');
  await phone.pressControls('Profile', 'Dark');
  assert.equal(phone.appearance.navigationBarStyle, 'light');
});
