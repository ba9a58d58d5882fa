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
import { useTranslation } from '@/hooks/useTranslation';
import { formatDayAndTime } from '@/utils/scheduleText';

export default function MessageScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const messageQuery = useOpenedMessage(route.params.messageId);
  const courseTitle = useCourseTitle(messageQuery.data?.runId);
  const todayMs = useTodayMs();

  return (
    <Screen title={t('messages.singleTitle')}>
      <QueryContent query={messageQuery}>
        {({ title, body, sentAt, editedAt, runId, catalogueCourseId }) => (
          <>
            <AppText role="heading" aria-level={2} variant="title">
              {title}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {formatDayAndTime(i18n, sentAt, todayMs)}
            </AppText>
            {editedAt && (
              <Badge
                label={t('messages.editedAt', { time: formatDayAndTime(i18n, editedAt, todayMs) })}
                color="warning"
              />
            )}
            <Card>
              <LinkedText plainText={body} />
            </Card>
            {courseTitle && (
              <RowGroup>
                <ListRow
                  icon="school-outline"
                  title={courseTitle}
                  details={[t('messages.openCourse')]}
                  onPress={() => navigation.navigate('Course', { runId }, { pop: true })}
                />
              </RowGroup>
            )}
            {!courseTitle && catalogueCourseId && (
              <RowGroup>
                <ListRow
                  icon="compass-outline"
                  title={t('messages.aboutCourse')}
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
