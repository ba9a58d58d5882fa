import assert from 'node:assert/strict';
import { testOnAndroid, testOnIos, testOnPhones } from '../support/native/createNativePhone.js';
import { buildDocument, buildEnrolment } from '../support/records.js';

const listTargets = (phone) => phone.viewers.openedFiles.map(({ target }) => target);

async function openDocuments(phone, documentFields) {
  const enrolment = buildEnrolment();
  await phone.signIn({ enrolments: [enrolment], documents: [buildDocument(enrolment, documentFields)] });
  await phone.pressControls(/^First Aid,/, 'Documents');
}

testOnPhones("a tapped document downloads and opens in the system's viewer", async (phone) => {
  await openDocuments(phone, { name: 'Kursbevis – Åse & co' });
  await phone.pressControls(/^Kursbevis/);
  assert.deepEqual(phone.viewers.openedFiles, [
    {
      target: { android: 'viewer', ios: 'shareSheet' }[phone.platform],
      fileName: 'Kursbevis – Åse & co.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 2000,
    },
  ]);
});

testOnPhones(
  'a certificate is shared offline after an update has moved the document directory',
  async (phone) => {
    await openDocuments(phone, { kind: 'certificate' });
    phone.fileSystem.moveDocumentDirectory('file:///updated/documents/');
    phone.network.isOnline = false;
    await phone.launchApp();
    await phone.pressControls('Profile');
    phone.assertText('2 kB on this phone');
    await phone.pressControls('Certificates', 'Share Handbook');
    assert.deepEqual(listTargets(phone), ['shareSheet']);
  },
);

testOnAndroid('a file that no app can view is shared instead', async (phone) => {
  phone.viewers.intentErrorCode = 'ERR_UNEXPECTED';
  await openDocuments(phone);
  await phone.pressControls(/^Handbook,/);
  assert.deepEqual(listTargets(phone), ['shareSheet']);
});

testOnAndroid('no share sheet covers a viewer that is already open', async (phone) => {
  phone.viewers.intentErrorCode = 'E_ACTIVITY_ALREADY_STARTED';
  await openDocuments(phone);
  await phone.pressControls(/^Handbook,/);
  phone.assertText('Available offline');
  assert.deepEqual(listTargets(phone), []);
});

testOnIos('a download continues while the phone is locked', async (phone) => {
  await openDocuments(phone);
  phone.fileSystem.downloadDurationMs = 130_000;
  await phone.pressControls('Download Handbook');
  await phone.setAppState('background');
  await phone.advanceTime(120_000);
  await phone.setAppState('active');
  await phone.advanceTime(10_000);
  phone.assertText('Available offline');
  assert.deepEqual(phone.fileSystem.sessionTypes, ['background']);
});

testOnPhones('a download that is cancelled or stalls leaves no file and can be repeated', async (phone) => {
  const { fileSystem } = phone;
  await openDocuments(phone);
  fileSystem.downloadDurationMs = 60_000;
  await phone.pressControls('Download Handbook', 'Cancel Handbook');
  assert.deepEqual(fileSystem.listPaths(fileSystem.documentDirectory), []);

  await phone.pressControls('Download Handbook');
  await phone.advanceTime(30_000);
  fileSystem.downloadDurationMs = 50;
  await phone.pressControls('Retry Handbook');
  phone.assertText('Available offline');
});

testOnIos('Show puts the stored certificate in a web view, also offline', async (phone) => {
  await openDocuments(phone, { kind: 'certificate' });
  phone.network.isOnline = false;
  await phone.pressControls('Show Handbook');
  const [{ props }] = phone.listViews('RNCWebView');
  assert.equal(phone.fileSystem.readFile(props.newSource.uri).length, 2000);
  assert.deepEqual([props.allowingReadAccessToURL, props.javaScriptEnabled], [props.newSource.uri, false]);
  assert.deepEqual(listTargets(phone), []);
});

testOnAndroid('a certificate has no Show, since its web view renders no PDF', async (phone) => {
  await openDocuments(phone, { kind: 'certificate' });
  assert.deepEqual(['Share Handbook', 'Show Handbook'].map(phone.hasControl), [true, false]);
});
