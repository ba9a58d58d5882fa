import ListRow from '@/components/ListRow';
import RowGroup from '@/components/RowGroup';
import { useTodayMs } from '@/hooks/useNow';
import { listCourseSessions } from '@/utils/domain/enrolments';
import { formatIntervalDays, formatTimeAndRoom } from '@/utils/scheduleText';

export default function CourseSessionList({ run }) {
  const todayMs = useTodayMs();
  const { timeZone } = run.venue;
  return (
    <RowGroup>
      {listCourseSessions(run).map((courseSession) => (
        <ListRow
          key={courseSession.id}
          icon="time-outline"
          title={formatIntervalDays(courseSession, timeZone, todayMs, { hasWeekday: true })}
          details={[formatTimeAndRoom(courseSession, timeZone)]}
        />
      ))}
    </RowGroup>
  );
}
