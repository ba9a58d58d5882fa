import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import LinkedText from '@/components/LinkedText';
import ListRow from '@/components/ListRow';
import QueryContent from '@/components/QueryContent';
import RowGroup from '@/components/RowGroup';
import Screen from '@/components/Screen';
import { useCourseTitle } from '@/hooks/useEnrolments';
import { useOpenedMessage } from '@/hooks/useMessages';
import { useTodayMs } from '@/hooks/useNow';
import { formatDayAndTime } from '@/utils/scheduleText';

export default function MessageScreen({ navigation, route }) {
  const messageQuery = useOpenedMessage(route.params.messageId);
  const courseTitle = useCourseTitle(messageQuery.data?.runId);
  const todayMs = useTodayMs();

  return (
    <Screen title="Message">
      <QueryContent query={messageQuery}>
        {({ title, body, sentAt, editedAt, runId, catalogueCourseId }) => (
          <>
            <AppText role="heading" aria-level={2} variant="title">
              {title}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {formatDayAndTime(sentAt, todayMs)}
            </AppText>
            {editedAt && <Badge label={`Edited · ${formatDayAndTime(editedAt, todayMs)}`} color="warning" />}
            <Card>
              <LinkedText plainText={body} />
            </Card>
            {courseTitle && (
              <RowGroup>
                <ListRow
                  icon="school-outline"
                  title={courseTitle}
                  details={['Open course']}
                  onPress={() => navigation.navigate('Course', { runId }, { pop: true })}
                />
              </RowGroup>
            )}
            {!courseTitle && catalogueCourseId && (
              <RowGroup>
                <ListRow
                  icon="compass-outline"
                  title="About this course"
                  onPress={() => navigation.navigate('CatalogueCourse', { courseId: catalogueCourseId })}
                />
              </RowGroup>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
