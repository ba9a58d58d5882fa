import { screen } from '@testing-library/react-native';
import { dropRequest, stallRequest } from '../support/app/createTestPhone';
import { listFileNames, openDocuments } from '../support/app/openDocuments';
import { getControl, pressControl, pullToRefresh, renderApp } from '../support/app/renderApp';
import { buildDocument, buildEnrolment } from '../support/records';

const countFileRequests = ({ requests }) => requests.filter((request) => request.endsWith('/file')).length;
const stallDocument = (phone, index) =>
  phone.interceptRequests(new RegExp(`${phone.account.documents[index].id}/file`), stallRequest);

test('one Cancel stops Download all', async () => {
  const phone = await openDocuments({ name: 'A' }, { name: 'B' }, { name: 'C' });
  stallDocument(phone, 1);
  await pressControl('Download all');
  expect(getControl(/^C,.*Waiting to download$/)).toBeOnTheScreen();
  await pressControl('Cancel all');
  expect([listFileNames(phone), countFileRequests(phone)]).toEqual([['A.pdf'], 2]);
  phone.interceptRequests();
  await pressControl('Download all');
  expect(listFileNames(phone)).toEqual(['A.pdf', 'B.pdf', 'C.pdf']);
});

test('a waiting document opens at once when tapped, and can be cancelled alone', async () => {
  const phone = await openDocuments({ name: 'A' }, { name: 'B' }, { name: 'C' }, { name: 'D' });
  stallDocument(phone, 0);
  await pressControl('Download all');
  await pressControl(/^D,/);
  expect(phone.device.files.viewFile).toHaveBeenCalledTimes(1);
  await pressControl('Cancel B');
  await pressControl('Cancel A');
  expect([listFileNames(phone), countFileRequests(phone)]).toEqual([['D.pdf', 'C.pdf'], 3]);
});

test('a new certificate does not wait for the long download of a replacement', async () => {
  const phone = await openDocuments({ name: 'Video' });
  await pressControl('Download Video');
  phone.account.documents[0].storageKey = 'replaced';
  stallDocument(phone, 0);
  await pullToRefresh();
  phone.account.documents.push(
    buildDocument(phone.account.enrolments[0], { kind: 'certificate', name: 'Diploma' }),
  );
  await pullToRefresh();
  expect(getControl(/^Diploma,.*Available offline$/)).toBeOnTheScreen();
  expect(getControl('Cancel Video')).toBeOnTheScreen();
});

test('a document replaced since the list was fetched opens in its new version', async () => {
  const phone = await openDocuments({});
  Object.assign(phone.account.documents[0], {
    storageKey: 'replaced',
    sizeBytes: 3,
    mimeType: 'text/plain',
    fileExtension: '.txt',
  });
  await pressControl(/^Handbook,/);
  expect(phone.device.files.viewFile.mock.calls).toEqual([
    [expect.arrayContaining(['Handbook.txt']), 'text/plain'],
  ]);
  expect([...phone.device.files.contentsByPath.values()]).toEqual(['xxx']);
  expect(screen.queryByText(/connection/)).toBeNull();
});

test('a document withdrawn since the list was fetched says so and leaves the list', async () => {
  const phone = await openDocuments({});
  phone.account.documents = [];
  await pressControl(/^Handbook,/);
  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(phone.reportedErrors).toEqual([]);
});

test.each([
  ['has failed', dropRequest],
  ['is downloading', stallRequest],
])(
  'an earlier version whose replacement %s is counted, freed and not downloaded again',
  async (_, interceptor) => {
    const phone = await openDocuments({ sizeBytes: 15_000 });
    await pressControl('Download Handbook');
    Object.assign(phone.account.documents[0], { storageKey: 'replaced', sizeBytes: 99_000 });
    phone.interceptRequests(/file$/, interceptor);
    await renderApp(phone);
    await pressControl('Profile', 'tab');
    await pressControl(/^Downloads, 15 kB on this phone/);
    await pressControl('Remove downloads');
    expect(screen.getByText('0 kB on this phone')).toBeOnTheScreen();
    phone.interceptRequests();
    await pullToRefresh();
    expect([listFileNames(phone), phone.reportedErrors]).toEqual([[], []]);
  },
);

test('a material that two runs share is stored and counted once', async () => {
  const phone = await openDocuments({});
  await pressControl('Download Handbook');
  const otherEnrolment = buildEnrolment();
  const material = { ...phone.account.documents[0], storageKey: 'replaced' };
  phone.account.enrolments.push(otherEnrolment);
  phone.account.documents = [material, { ...material, runId: otherEnrolment.runId }];
  await renderApp(phone);
  await pressControl('Profile', 'tab');
  expect(getControl(/^Downloads, 2 kB on this phone/)).toBeOnTheScreen();
  expect(countFileRequests(phone)).toBe(2);
});

test('course material is in natural order', async () => {
  await openDocuments(...['Module 1', 'Module 10', 'module 2'].map((name) => ({ name })));
  const names = screen.getAllByText(/^module/i).map((element) => element.props.children);
  expect(names).toEqual(['Module 1', 'module 2', 'Module 10']);
});
