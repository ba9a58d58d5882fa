import assert from 'node:assert/strict';
import { testOnAndroid, testOnPhones } from '../support/native/createNativePhone.js';

const UPLOADED_PORTRAIT = { mimeType: 'image/jpeg', format: 'jpeg', width: 768, height: 1024 };

async function readUpload(request) {
  const file = (await request.formData()).get('avatar');
  return { mimeType: file.type, ...JSON.parse(await file.text()) };
}

const listUploads = ({ network }) =>
  Promise.all(network.requests.filter(({ url }) => url.endsWith('/me/avatar')).map(readUpload));

async function changePhoto(phone, label) {
  await phone.signIn();
  await phone.pressControls('Profile', 'Change photo', label);
}

testOnPhones('a camera photo is resized, uploaded and shown, and leaves no temporary file', async (phone) => {
  await changePhoto(phone, 'Take a photo');
  assert.deepEqual(await listUploads(phone), [UPLOADED_PORTRAIT]);
  const [image] = phone.getControl('Change photo').children;
  assert.equal(String(phone.fileSystem.readFile(image.props.source[0].uri)), 'image');
  assert.deepEqual(phone.fileSystem.listPaths(phone.fileSystem.cacheDirectory), []);
});

testOnPhones(
  'a small PNG from the gallery stays a PNG of its size, and needs no permission',
  async (phone) => {
    phone.photos.image = { format: 'png', width: 600, height: 400 };
    await changePhoto(phone, 'Choose from gallery');
    assert.deepEqual(await listUploads(phone), [
      { mimeType: 'image/png', format: 'png', width: 600, height: 400 },
    ]);
    assert.equal(phone.photos.cameraPermission.status, 'undetermined');
  },
);

testOnPhones('a cancelled picker uploads nothing', async (phone) => {
  phone.photos.image = null;
  await changePhoto(phone, 'Take a photo');
  assert.deepEqual([phone.photos.cameraPermission.status, await listUploads(phone)], ['granted', []]);
});

testOnAndroid('a photo is uploaded once when the process was ended behind the camera', async (phone) => {
  phone.photos.destroysActivity = true;
  await changePhoto(phone, 'Take a photo');
  await phone.launchApp();
  await phone.launchApp();
  assert.deepEqual(await listUploads(phone), [UPLOADED_PORTRAIT]);
});

testOnAndroid('a photo is uploaded when only the activity was destroyed behind the camera', async (phone) => {
  phone.photos.destroysActivity = true;
  await changePhoto(phone, 'Take a photo');
  await phone.setAppState('background');
  await phone.setAppState('active');
  assert.deepEqual(await listUploads(phone), [UPLOADED_PORTRAIT]);
});
