import Badge from '@/components/Badge';
import Banner from '@/components/Banner';
import Card from '@/components/Card';
import HeartButton from '@/components/catalogue/HeartButton';
import CourseHeading from '@/components/CourseHeading';
import DetailLine from '@/components/DetailLine';
import LinkedText from '@/components/LinkedText';
import ProviderContact from '@/components/ProviderContact';
import QueryContent from '@/components/QueryContent';
import Screen from '@/components/Screen';
import { useCatalogueCourse } from '@/hooks/useCatalogue';
import { useTodayMs } from '@/hooks/useNow';
import { formatNextStart } from '@/utils/scheduleText';

export default function CatalogueCourseScreen({ route }) {
  const courseQuery = useCatalogueCourse(route.params.courseId);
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
            {course.description && (
              <Card>
                <LinkedText plainText={course.description} />
              </Card>
            )}
            <Banner
              icon="information-circle"
              color="primary"
              isAnnounced={false}
              message="Booking is not available in the app; contact the provider."
            />
            <ProviderContact />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
