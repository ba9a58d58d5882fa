import Badge from '@/components/Badge';
import Banner from '@/components/Banner';
import Card from '@/components/Card';
import CourseDates from '@/components/catalogue/CourseDates';
import HeartButton from '@/components/catalogue/HeartButton';
import CourseHeading from '@/components/CourseHeading';
import DetailLine from '@/components/DetailLine';
import LinkedText from '@/components/LinkedText';
import PageFooter from '@/components/PageFooter';
import ProviderContact from '@/components/ProviderContact';
import QueryContent from '@/components/QueryContent';
import RichText from '@/components/RichText';
import Screen from '@/components/Screen';
import { useCatalogueCourse } from '@/hooks/useCatalogue';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { formatNextStart } from '@/utils/scheduleText';

function Description({ course: { description, descriptionHtml } }) {
  if (!description && !descriptionHtml) return null;
  return (
    <Card>
      {descriptionHtml ? (
        <RichText html={descriptionHtml} variant="body" />
      ) : (
        <LinkedText plainText={description} />
      )}
    </Card>
  );
}

export default function CatalogueCourseScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { courseQuery, detailsQuery } = useCatalogueCourse(route.params.courseId);
  const todayMs = useTodayMs();

  return (
    <Screen
      title={t('course.title')}
      headerAction={courseQuery.data && <HeartButton course={courseQuery.data} />}
    >
      <QueryContent query={courseQuery}>
        {(course) => (
          <>
            <CourseHeading title={course.title}>
              <Badge label={course.category} />
              <DetailLine icon="calendar-outline" text={formatNextStart(i18n, course, todayMs)} />
              <DetailLine icon="location-outline" text={course.city} />
            </CourseHeading>
            <Description course={course} />
            {course.runs?.length > 0 && <CourseDates runs={course.runs} />}
            {!course.runs && <PageFooter query={detailsQuery} errorMessage={t('explore.datesFailed')} />}
            <Banner
              icon="information-circle"
              color="primary"
              isAnnounced={false}
              message={t('explore.bookingNote')}
            />
            <ProviderContact
              emailFields={{ subject: t('contact.enquirySubject', { course: course.title }) }}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
