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
  const { courseQuery, detailsQuery } = useCatalogueCourse(route.params.courseId);
  const todayMs = useTodayMs();

  return (
    <Screen title="Course" headerAction={courseQuery.data && <HeartButton course={courseQuery.data} />}>
      <QueryContent query={courseQuery}>
        {(course) => (
          <>
            <CourseHeading title={course.title}>
              <Badge label={course.category} />
              <DetailLine icon="calendar-outline" text={formatNextStart(course, todayMs)} />
              <DetailLine icon="location-outline" text={course.city} />
            </CourseHeading>
            <Description course={course} />
            {course.runs?.length > 0 && <CourseDates runs={course.runs} />}
            {!course.runs && (
              <PageFooter query={detailsQuery} errorMessage="The dates could not be loaded." />
            )}
            <Banner
              icon="information-circle"
              color="primary"
              isAnnounced={false}
              message="Booking is not available in the app; contact the provider."
            />
            <ProviderContact emailFields={{ subject: `Enquiry about ${course.title}` }} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
