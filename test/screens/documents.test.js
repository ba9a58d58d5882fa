import { fireEvent, screen } from '@testing-library/react-native';
import { dropRequest, failRequest, stallRequest } from '../support/app/createTestPhone';
import { listFileNames, openDocuments } from '../support/app/openDocuments';
import {
  advanceTime,
  getControl,
  pressControl,
  pullToRefresh,
  renderApp,
  runAndSettle,
  setAirplaneMode,
} from '../support/app/renderApp';
import { formatHoursFromNow } from '../support/instants';

test('documents with unsafe or equal names are stored apart and each opens', async () => {
  const names = ['Day 1/2: Q&A #3.pdf', '../x', 'Slides.pdf', 'Slides.pdf', 'Kursbevis – Åse.pdf'];
  const phone = await openDocuments(...names.map((name) => ({ name })));
  await pressControl('Download all');
  expect(listFileNames(phone)).toEqual([
    '_x.pdf',
    'Day 1_2_ Q&A _3.pdf',
    'Kursbevis – Åse.pdf',
    'Slides.pdf',
    'Slides.pdf',
  ]);

  await setAirplaneMode(phone, true);
  for (const row of screen.getAllByRole('button', { name: /Available offline/ })) {
    await runAndSettle(() => fireEvent.press(row));
  }
  const { viewFile, contentsByPath } = phone.device.files;
  expect(viewFile.mock.calls.map(([path]) => path.join('/'))).toEqual([...contentsByPath.keys()]);
});

test.each([
  ['a dropped connection', dropRequest],
  ['a truncated body', async () => new Response('x'.repeat(1000))],
  ['a JSON error', failRequest],
])('%s leaves no file and offers Retry', async (_, interceptor) => {
  const phone = await openDocuments({});
  phone.interceptRequests(/file$/, interceptor);
  await pressControl(/^Handbook,/);
  expect(getControl(/^Handbook,.*Download failed$/)).toBeOnTheScreen();
  expect(listFileNames(phone)).toEqual([]);
  phone.interceptRequests();
  await pressControl('Retry Handbook');
  expect(phone.device.files.viewFile).toHaveBeenCalledTimes(1);
});

test('a cancelled download leaves no file, and a stalled one fails after 30 s', async () => {
  const phone = await openDocuments({});
  phone.interceptRequests(/file$/, stallRequest);
  await pressControl('Download Handbook');
  await pressControl('Cancel Handbook');
  expect(listFileNames(phone)).toEqual([]);
  await pressControl('Download Handbook');
  await advanceTime(30_000);
  expect(getControl('Retry Handbook')).toBeOnTheScreen();
});

test('an access token that expires as the download starts does not fail it', async () => {
  const phone = await openDocuments({});
  phone.interceptRequests(/file$/, (forwardRequest) => {
    phone.interceptRequests();
    phone.server.expireAccessTokens();
    return forwardRequest();
  });
  await pressControl('Download Handbook');
  expect(listFileNames(phone)).toEqual(['Handbook.pdf']);
});

test('a sync fetches a replaced document again and removes a withdrawn one', async () => {
  const phone = await openDocuments({}, { name: 'Withdrawn' });
  await pressControl('Download all');
  phone.account.documents = [{ ...phone.account.documents[0], storageKey: 'replaced', sizeBytes: 3 }];
  await pullToRefresh();
  expect([...phone.device.files.contentsByPath.values()]).toEqual(['xxx']);
});

test('certificates download by themselves, show their expiry, and stay when space is freed', async () => {
  const certificates = [-1, 30, 400].map((dayCount) => ({
    kind: 'certificate',
    name: `C${dayCount}`,
    expiresAt: formatHoursFromNow(dayCount * 24),
  }));
  const phone = await openDocuments({}, ...certificates);
  await pressControl('Download Handbook');
  await renderApp(phone);
  await pressControl('Profile', 'tab');
  await pressControl(/^Downloads, 8 kB on this phone/);
  await pressControl('Remove downloads');
  expect(listFileNames(phone)).toEqual(['C-1.pdf', 'C30.pdf', 'C400.pdf']);

  await pressControl('Certificates');
  const expiryTexts = screen.getAllByText(/^(Valid|Expire)/).map((element) => element.props.children);
  expect(expiryTexts).toEqual(['Expires in 30 days', 'Valid until 4 April 2028', 'Expired 28 February 2027']);
  await pressControl('Share C30');
  expect(phone.device.files.shareFile).toHaveBeenCalledWith(
    expect.arrayContaining(['C30.pdf']),
    'application/pdf',
  );
});

test('the previous version opens while its replacement cannot be downloaded', async () => {
  const phone = await openDocuments({ kind: 'certificate' });
  phone.account.documents[0].storageKey = 'replaced';
  phone.interceptRequests(/file$/, dropRequest);
  await pullToRefresh();
  await pressControl(/^Handbook,/);
  expect(screen.getByText(/This is an earlier version/)).toBeOnTheScreen();
  expect(phone.device.files.viewFile).toHaveBeenCalledTimes(1);
});
