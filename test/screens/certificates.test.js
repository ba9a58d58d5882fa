import { screen } from '@testing-library/react-native';
import { dropRequest } from '../support/app/createTestPhone';
import {
  getControl,
  pressControl,
  pullToRefresh,
  renderSignedInApp,
  runAndSettle,
} from '../support/app/renderApp';
import { buildInterval, formatHoursFromNow } from '../support/instants';
import { buildDocument, buildEnrolment } from '../support/records';

const formatDaysFromNow = (dayCount) => formatHoursFromNow(dayCount * 24);
const getFileView = () => screen.UNSAFE_getByType('FileView');

function renderWithCertificates(...certificateFields) {
  const enrolment = buildEnrolment({ status: 'completed', ...buildInterval(-100) });
  const documents = certificateFields.map((fields) =>
    buildDocument(enrolment, { kind: 'certificate', name: 'Diploma', ...fields }),
  );
  const enrolments = [{ ...enrolment, certificateId: documents[0].id }];
  return renderSignedInApp({ enrolments, documents }, ({ device }) => (device.FileView = 'FileView'));
}

async function openCertificates(...certificateFields) {
  const phone = await renderWithCertificates(...certificateFields);
  await pressControl('Profile', 'tab');
  await pressControl('Certificates');
  return phone;
}

test("History opens a run's only certificate", async () => {
  const { device } = await renderWithCertificates({});
  await pressControl('History', 'tab');
  await pressControl('Open certificate for First Aid');
  expect(device.files.viewFile).toHaveBeenCalledWith(
    expect.arrayContaining(['Diploma.pdf']),
    'application/pdf',
  );
});

test("History lists all of a run's certificates, with the expired one last", async () => {
  await renderWithCertificates(
    { name: 'Part 1', expiresAt: formatDaysFromNow(-1) },
    { name: 'Part 10' },
    { name: 'Part 2', expiresAt: formatDaysFromNow(400) },
  );
  await pressControl('History', 'tab');
  await pressControl('Open certificates for First Aid');
  const names = screen.getAllByText(/^Part/).map((element) => element.props.children);
  expect(names).toEqual(['Part 2', 'Part 10', 'Part 1']);
});

test.each([
  ['renewed', -1, 'Expired 28 February 2027', 'Renewed'],
  ['booked', 30, 'Expires in 30 days', 'Renewal booked'],
])(
  'a certificate whose renewal is "%s" says so and no longer warns',
  async (renewal, dayCount, expiryText, renewalText) => {
    await openCertificates({ renewal, expiresAt: formatDaysFromNow(dayCount) });
    expect(getControl(new RegExp(`^Diploma,.*${expiryText}, ${renewalText},`))).toBeOnTheScreen();
    expect(screen.getByText(renewalText)).toBeOnTheScreen();
    expect(screen.getByText(expiryText)).toHaveStyle({ color: '#526076' });
  },
);

test('a shown certificate follows its replacement and its withdrawal', async () => {
  const phone = await openCertificates({ storageKey: 'first' });
  await pressControl('Show Diploma');
  phone.account.documents[0].storageKey = 'second';
  phone.interceptRequests(/file$/, dropRequest);
  await pullToRefresh();
  expect(getFileView().props.fileUri).toMatch(/_first\/Diploma\.pdf$/);
  expect(screen.getByText(/This is an earlier version/)).toBeOnTheScreen();

  phone.interceptRequests();
  await pullToRefresh();
  expect(getFileView().props.fileUri).toMatch(/_second\/Diploma\.pdf$/);
  phone.account.documents = [];
  await pullToRefresh();
  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
});

test('a certificate that the view cannot load says how to open it, until it is replaced', async () => {
  const phone = await openCertificates({});
  await pressControl('Show Diploma');
  await runAndSettle(getFileView().props.onError);
  expect(screen.getByText('Go back and tap its name to open it in another app.')).toBeOnTheScreen();

  phone.account.documents[0].storageKey = 'second';
  await pullToRefresh();
  expect(getFileView().props.fileUri).toMatch(/_second\/Diploma\.pdf$/);
});

test('only a PDF or an image has Show', async () => {
  await openCertificates(
    { name: 'Scan', mimeType: 'image/png', fileExtension: '.png' },
    { name: 'Page', mimeType: 'text/html', fileExtension: '.html' },
  );
  expect(screen.getAllByText('Show')).toHaveLength(1);
  expect(getControl('Show Scan')).toBeOnTheScreen();
});
