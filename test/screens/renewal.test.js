import { screen } from '@testing-library/react-native';
import { getControl, pressControl, renderSignedInApp } from '../support/app/renderApp';
import { buildInterval, formatHoursFromNow } from '../support/instants';
import { buildCourse, buildDocument, buildEnrolment } from '../support/records';

const formatDaysFromNow = (dayCount) => formatHoursFromNow(24 * dayCount);

function renderCertificates(...certificates) {
  const enrolment = buildEnrolment({ status: 'completed', ...buildInterval(-24 * 1000) });
  const { courseId } = enrolment.run;
  const defaults = {
    kind: 'certificate',
    courseId,
    expiresAt: formatDaysFromNow(60),
    renewal: null,
    nextRuns: [],
  };
  const documents = certificates.map((fields) => buildDocument(enrolment, { ...defaults, ...fields }));
  return renderSignedInApp({ enrolments: [enrolment], documents }, ({ server }) => {
    server.courses = [
      buildCourse({ id: courseId, title: 'First Aid', description: 'Three days of practice' }),
    ];
  });
}

test("a certificate that expires within 60 days is on My courses with the course's next dates", async () => {
  const nextRuns = [
    { ...buildInterval(24 * 9), timeZone: 'Europe/London', city: 'Leeds' },
    { ...buildInterval(24 * 20, 24 * 21), timeZone: 'Europe/London', city: 'Truro' },
  ];
  await renderCertificates({ nextRuns });
  await pressControl(
    'Renew your First Aid certificate, Expires in 60 days, Next course dates, 10 Mar · Leeds, 21–22 Mar · Truro',
  );
  expect(screen.getByText('Three days of practice')).toBeOnTheScreen();
});

test('a course without dates offers an e-mail, once, for its certificate that expires first', async () => {
  const phone = await renderCertificates({}, { expiresAt: formatDaysFromNow(1) });
  await pressControl(/^Renew your/);
  await pressControl(/^E-mail/, 'link');
  expect(getControl(/^Renew your.*Expires tomorrow/)).toBeOnTheScreen();
  expect(phone.device.system.openUrl.mock.lastCall[0]).toContain(
    'subject=Renewing%20my%20certificate%3A%20First%20Aid',
  );
});

test('no renewal is offered when it is renewed, booked, expired, or valid for longer', async () => {
  await renderCertificates(
    { renewal: 'renewed' },
    { renewal: 'booked' },
    { expiresAt: formatDaysFromNow(-1) },
    { expiresAt: formatDaysFromNow(61), nextRuns: null },
    { expiresAt: null, nextRuns: null },
  );
  expect(screen.getByText('You have no upcoming courses')).toBeOnTheScreen();
  expect(screen.queryByText(/^Renew your/)).toBeNull();
});
