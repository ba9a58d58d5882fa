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
import { useEnrolment, useEnrolmentBadge, useOverlaps, useSchedule } from '@/hooks/useEnrolments';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { formatOverlap } from '@/utils/scheduleText';

function CourseDetails({ enrolment }) {
  const { t, i18n } = useTranslation();
  const { run } = enrolment;
  const badge = useEnrolmentBadge(enrolment);
  const schedule = useSchedule(enrolment);
  const overlaps = useOverlaps(run);
  const todayMs = useTodayMs();

  return (
    <>
      <CourseHeading title={run.course.title}>
        <Badge {...badge} />
        {run.instructor && (
          <DetailLine icon="person-outline" text={t('course.instructor', { name: run.instructor })} />
        )}
      </CourseHeading>
      {overlaps.length > 0 && (
        <Banner
          icon="warning"
          color="warning"
          isAnnounced={false}
          message={formatOverlap(i18n, overlaps[0], todayMs)}
        />
      )}
      <CourseActions enrolment={enrolment} schedule={schedule} />
      <Section title={t('course.sessions')}>
        <CourseSessionList runId={run.id} schedule={schedule} overlaps={overlaps} />
      </Section>
      <VenueSection schedule={schedule} />
      {run.practicalInfo && (
        <Section title={t('course.practicalInfo')}>
          <Card>
            <RichText html={run.practicalInfo} />
          </Card>
        </Section>
      )}
    </>
  );
}

export default function CourseScreen({ route }) {
  const { t } = useTranslation();
  const enrolmentQuery = useEnrolment(route.params.runId);
  return (
    <Screen title={t('course.title')}>
      <QueryContent query={enrolmentQuery}>
        {(enrolment) => <CourseDetails enrolment={enrolment} />}
      </QueryContent>
    </Screen>
  );
}
