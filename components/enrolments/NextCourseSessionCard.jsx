import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import DetailLine from '@/components/DetailLine';
import Touchable from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLocationActions } from '@/hooks/useLocationActions';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { getLocalInterval } from '@/utils/domain/localTime';
import { formatVenueName } from '@/utils/domain/venues';
import { formatLinkStatus, formatVenueAddress, getLocationIcon } from '@/utils/locationText';
import {
  formatCourseSessionStatus,
  formatDeviceTime,
  formatIntervalDays,
  formatOverlap,
  formatTimeAndRoom,
} from '@/utils/scheduleText';

function listDetails(i18n, courseSession, overlap, nowMs) {
  const { timeZone, hasDirections } = courseSession;
  const { isAllDay } = getLocalInterval(courseSession, timeZone);
  return [
    { icon: 'calendar-outline', text: isAllDay && formatIntervalDays(i18n, courseSession, timeZone, nowMs) },
    { icon: isAllDay ? 'enter-outline' : 'time-outline', text: formatTimeAndRoom(i18n, courseSession) },
    { icon: 'globe-outline', text: formatDeviceTime(i18n, courseSession, nowMs) },
    { icon: getLocationIcon(courseSession), text: formatVenueName(i18n, courseSession) },
    { icon: 'information-circle-outline', text: !hasDirections && formatVenueAddress(courseSession) },
    { icon: 'link-outline', text: formatLinkStatus(i18n, courseSession) },
    { icon: 'warning-outline', text: overlap && formatOverlap(i18n, overlap, nowMs) },
  ].filter(({ text }) => text);
}

export default function NextCourseSessionCard({ enrolment: { run }, courseSession, overlaps, onOpen }) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const nowMs = useNow();
  const actions = useLocationActions(courseSession);
  const status = formatCourseSessionStatus(i18n, courseSession, nowMs);
  const overlap = overlaps?.find((candidate) => candidate.courseSession.id === courseSession.id);
  const details = listDetails(i18n, courseSession, overlap, nowMs);
  const texts = [status, run.course.title, courseSession.title, ...details.map(({ text }) => text)];

  return (
    <View style={[styles.card, { backgroundColor: colors.primary }]}>
      <Touchable
        aria-label={texts.filter(Boolean).join(', ')}
        onPress={() => onOpen(run.id)}
        style={styles.summary}
      >
        <AppText variant="overline" color="onPrimary">
          {status}
        </AppText>
        <AppText variant="title" color="onPrimary">
          {run.course.title}
        </AppText>
        {courseSession.title && <AppText color="onPrimary">{courseSession.title}</AppText>}
        {details.map((detail) => (
          <DetailLine key={detail.icon} color="onPrimary" {...detail} />
        ))}
      </Touchable>
      {actions.map((action) => (
        <Button key={action.icon} variant="inverse" {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.chip },
  summary: { gap: SPACING.xs },
});
