import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ContactDialog from '@/components/ContactDialog';
import ListRow from '@/components/ListRow';
import RowGroup from '@/components/RowGroup';
import { useExpiringCertificates } from '@/hooks/useExpiringCertificates';
import { useNow } from '@/hooks/useNow';
import { describeExpiry } from '@/utils/documentText';
import { formatRunSummary } from '@/utils/scheduleText';

function RenewalRow({ certificate: { courseId, expiresAt, nextRuns }, run }) {
  const { navigate } = useNavigation();
  const nowMs = useNow();
  const [isContactOpen, setIsContactOpen] = useState(false);
  const { title } = run.course;
  const hasNextRuns = nextRuns.length > 0;

  return (
    <>
      <ListRow
        icon="ribbon-outline"
        title={`Renew your ${title} certificate`}
        subtitle={describeExpiry(expiresAt, nowMs, run.venue.timeZone).text}
        details={
          hasNextRuns
            ? ['Next course dates:', ...new Set(nextRuns.map((nextRun) => formatRunSummary(nextRun, nowMs)))]
            : ['Ask about the next course dates']
        }
        onPress={() => (hasNextRuns ? navigate('CatalogueCourse', { courseId }) : setIsContactOpen(true))}
      />
      <ContactDialog
        isVisible={isContactOpen}
        message={`No dates have been announced for ${title}.`}
        subject={`Renewing my certificate: ${title}`}
        onClose={() => setIsContactOpen(false)}
      />
    </>
  );
}

export default function RenewalPrompts() {
  const expiringCertificates = useExpiringCertificates();
  if (expiringCertificates.length === 0) return null;
  return (
    <RowGroup edgeColor="warning">
      {expiringCertificates.map(({ certificate, run }) => (
        <RenewalRow key={certificate.id} certificate={certificate} run={run} />
      ))}
    </RowGroup>
  );
}
