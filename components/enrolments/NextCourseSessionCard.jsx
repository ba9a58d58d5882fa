import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import DetailLine from '@/components/DetailLine';
import Touchable from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { useVenueAction } from '@/hooks/useVenueAction';
import { formatIntervalDays, formatTimeAndRoom, formatUpcomingDay } from '@/utils/scheduleText';

export default function NextCourseSessionCard({ enrolment: { run }, courseSession, onOpen }) {
  const { colors } = useTheme();
  const nowMs = useNow();
  const venueAction = useVenueAction(run.venue);
  const { timeZone } = run.venue;
  const heading =
    Date.parse(courseSession.startsAt) <= nowMs
      ? 'Happening now'
      : `Next session · ${formatUpcomingDay(courseSession.startsAt, nowMs, timeZone)}`;
  const schedule =
    formatTimeAndRoom(courseSession, timeZone) || formatIntervalDays(courseSession, timeZone, nowMs);

  return (
    <View style={[styles.card, { backgroundColor: colors.primary }]}>
      <Touchable
        aria-label={`${heading}, ${run.course.title}, ${schedule}, ${run.venue.name}`}
        onPress={() => onOpen(run.id)}
        style={styles.summary}
      >
        <AppText variant="overline" color="onPrimary">
          {heading}
        </AppText>
        <AppText variant="title" color="onPrimary">
          {run.course.title}
        </AppText>
        <DetailLine icon="time-outline" color="onPrimary" text={schedule} />
        <DetailLine icon="location-outline" color="onPrimary" text={run.venue.name} />
      </Touchable>
      <Button variant="inverse" {...venueAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.chip },
  summary: { gap: SPACING.xs },
});
