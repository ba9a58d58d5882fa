import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ContactDialog from '@/components/ContactDialog';
import ListRow from '@/components/ListRow';
import RowGroup from '@/components/RowGroup';
import { useEnrolment } from '@/hooks/useEnrolments';
import { useExpiringCertificates } from '@/hooks/useExpiringCertificates';
import { useNow } from '@/hooks/useNow';
import { describeExpiry } from '@/utils/documentText';
import { formatRunSummary } from '@/utils/scheduleText';

function RenewalPrompt({ certificate: { runId, courseId, expiresAt, nextRuns } }) {
  const { navigate } = useNavigation();
  const nowMs = useNow();
  const [isContactOpen, setIsContactOpen] = useState(false);
  const run = useEnrolment(runId).data?.run;
  if (!run) return null;
  const { title } = run.course;
  const hasNextRuns = nextRuns.length > 0;

  return (
    <>
      <RowGroup edgeColor="warning">
        <ListRow
          icon="ribbon-outline"
          title={`Renew your ${title} certificate`}
          subtitle={describeExpiry(expiresAt, nowMs, run.venue.timeZone).text}
          details={
            hasNextRuns
              ? [
                  'Next course dates:',
                  ...new Set(nextRuns.map((nextRun) => formatRunSummary(nextRun, nowMs))),
                ]
              : ['Ask about the next course dates']
          }
          onPress={() => (hasNextRuns ? navigate('CatalogueCourse', { courseId }) : setIsContactOpen(true))}
        />
      </RowGroup>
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
  return useExpiringCertificates().map((certificate) => (
    <RenewalPrompt key={certificate.id} certificate={certificate} />
  ));
}
