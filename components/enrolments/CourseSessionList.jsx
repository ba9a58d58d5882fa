import { useNavigation } from '@react-navigation/native';
import ListRow from '@/components/ListRow';
import RowGroup from '@/components/RowGroup';
import { useUnreadNotices } from '@/hooks/useEnrolments';
import { useTranslation } from '@/hooks/useTranslation';
import { hasOneLocation } from '@/utils/locationText';
import CourseSessionRow from './CourseSessionRow';

/** The `schedule` of `runId`, below the unread notices about it. */
export default function CourseSessionList({ runId, schedule, overlaps }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const notices = useUnreadNotices(runId);
  const showsLocation = !hasOneLocation(schedule);
  return (
    <>
      {notices.length > 0 && (
        <RowGroup edgeColor="warning">
          {notices.map(({ id, title }) => (
            <ListRow
              key={id}
              icon="notifications-outline"
              title={title}
              details={[t('course.readChanges')]}
              onPress={() => navigate('Message', { messageId: id })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        {schedule.map((courseSession) => (
          <CourseSessionRow
            key={courseSession.id}
            courseSession={courseSession}
            overlap={overlaps.find((overlap) => overlap.courseSession.id === courseSession.id)}
            isChanged={notices.some(({ sessionIds }) => sessionIds.includes(courseSession.id))}
            showsLocation={showsLocation}
          />
        ))}
      </RowGroup>
    </>
  );
}
