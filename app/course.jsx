import Badge from '@/components/Badge';
import Card from '@/components/Card';
import CourseHeading from '@/components/CourseHeading';
import DetailLine from '@/components/DetailLine';
import CourseActions from '@/components/enrolments/CourseActions';
import CourseSessionList from '@/components/enrolments/CourseSessionList';
import ListRow from '@/components/ListRow';
import QueryContent from '@/components/QueryContent';
import RichText from '@/components/RichText';
import RowGroup from '@/components/RowGroup';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import { ENROLMENT_BADGES } from '@/constants/enrolmentBadges';
import { useEnrolment } from '@/hooks/useEnrolments';
import { isOnlineVenue } from '@/utils/domain/venues';

function CourseDetails({ enrolment }) {
  const { run } = enrolment;
  const { venue } = run;
  return (
    <>
      <CourseHeading title={run.course.title}>
        <Badge {...ENROLMENT_BADGES[enrolment.status]} />
        {run.instructor && <DetailLine icon="person-outline" text={`Instructor: ${run.instructor}`} />}
      </CourseHeading>
      <CourseActions enrolment={enrolment} />
      <Section title="Sessions">
        <CourseSessionList run={run} />
      </Section>
      <Section title="Venue">
        <RowGroup>
          <ListRow
            icon={isOnlineVenue(venue) ? 'videocam-outline' : 'location-outline'}
            title={venue.name}
            details={[venue.address]}
          />
        </RowGroup>
      </Section>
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
