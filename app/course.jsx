import Badge from '@/components/Badge';
import Banner from '@/components/Banner';
import Card from '@/components/Card';
import CourseHeading from '@/components/CourseHeading';
import DetailLine from '@/components/DetailLine';
import CourseActions from '@/components/enrolments/CourseActions';
import CourseSessionList from '@/components/enrolments/CourseSessionList';
import VenueSection from '@/components/enrolments/VenueSection';
import QueryContent from '@/components/QueryContent';
import RichText from '@/components/RichText';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import { useEnrolment, useEnrolmentBadge, useEnrolments, useSchedule } from '@/hooks/useEnrolments';
import { useTodayMs } from '@/hooks/useNow';
import { formatOverlap } from '@/utils/scheduleText';

function CourseDetails({ enrolment }) {
  const { run } = enrolment;
  const badge = useEnrolmentBadge(enrolment);
  const schedule = useSchedule(enrolment);
  const overlaps = useEnrolments().overlapsByRunId[run.id] ?? [];
  const todayMs = useTodayMs();

  return (
    <>
      <CourseHeading title={run.course.title}>
        <Badge {...badge} />
        {run.instructor && <DetailLine icon="person-outline" text={`Instructor: ${run.instructor}`} />}
      </CourseHeading>
      {overlaps.length > 0 && (
        <Banner
          icon="warning"
          color="warning"
          isAnnounced={false}
          message={formatOverlap(overlaps[0], todayMs)}
        />
      )}
      <CourseActions enrolment={enrolment} schedule={schedule} />
      <Section title="Sessions">
        <CourseSessionList runId={run.id} schedule={schedule} overlaps={overlaps} />
      </Section>
      <VenueSection schedule={schedule} />
      {run.practicalInfo && (
        <Section title="Practical information">
          <Card>
            <RichText html={run.practicalInfo} />
          </Card>
        </Section>
      )}
    </>
  );
}

export default function CourseScreen({ route }) {
  const enrolmentQuery = useEnrolment(route.params.runId);
  return (
    <Screen title="Course">
      <QueryContent query={enrolmentQuery}>
        {(enrolment) => <CourseDetails enrolment={enrolment} />}
      </QueryContent>
    </Screen>
  );
}
