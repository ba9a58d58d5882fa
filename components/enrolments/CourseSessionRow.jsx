import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import DetailLine from '@/components/DetailLine';
import ListRow from '@/components/ListRow';
import Touchable from '@/components/Touchable';
import { ROW_TEXT_INSET, SPACING } from '@/constants/theme';
import { useLocationActions } from '@/hooks/useLocationActions';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { formatVenueName } from '@/utils/domain/venues';
import { formatLinkStatus, getLocationIcon } from '@/utils/locationText';
import { formatDeviceTime, formatIntervalDays, formatTimeAndRoom } from '@/utils/scheduleText';

function LocationActions({ courseSession, days }) {
  const actions = useLocationActions(courseSession);
  if (actions.length === 0) return null;
  return (
    <View style={styles.actions}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable key={icon} aria-label={`${label}, ${days}`} onPress={onPress} style={styles.action}>
          <DetailLine icon={icon} text={label} color="primary" variant="label" />
        </Touchable>
      ))}
    </View>
  );
}

/** A course session of useSchedule. With `showsLocation`, the row also has its venue and the ways to get there. */
export default function CourseSessionRow({ courseSession, overlap, isChanged, showsLocation }) {
  const { t, i18n } = useTranslation();
  const todayMs = useTodayMs();
  const { title, timeZone, isRemaining } = courseSession;
  const days = formatIntervalDays(i18n, courseSession, timeZone, todayMs, { hasWeekday: true });
  const location = [
    showsLocation && formatVenueName(i18n, courseSession),
    isRemaining && formatLinkStatus(i18n, courseSession),
  ];

  return (
    <>
      <ListRow
        icon={showsLocation ? getLocationIcon(courseSession) : 'time-outline'}
        color={isRemaining ? undefined : 'textSecondary'}
        title={days}
        subtitle={title}
        details={[
          formatTimeAndRoom(i18n, courseSession),
          formatDeviceTime(i18n, courseSession, todayMs),
          location.filter(Boolean).join(' · '),
        ]}
      >
        {overlap && (
          <AppText variant="detail" color="warning">
            {t('schedule.overlap', { course: overlap.otherRun.course.title })}
          </AppText>
        )}
        {isChanged && (
          <View style={styles.badge}>
            <Badge label={t('course.changed')} color="warning" />
          </View>
        )}
      </ListRow>
      {showsLocation && isRemaining && <LocationActions courseSession={courseSession} days={days} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginTop: -SPACING.md,
    paddingLeft: ROW_TEXT_INSET,
  },
  action: { justifyContent: 'center', maxWidth: '100%' },
});
