import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import DetailLine from '@/components/DetailLine';
import CertificateButton from '@/components/documents/CertificateButton';
import { SPACING } from '@/constants/theme';
import { useEnrolmentBadge } from '@/hooks/useEnrolments';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { buildSchedule } from '@/utils/domain/schedule';
import { describeVenues } from '@/utils/locationText';
import { formatIntervalDays } from '@/utils/scheduleText';
import DateTile from './DateTile';

function EnrolmentCard({ enrolment, overlapText, onOpen }) {
  const { i18n } = useTranslation();
  const { run, status, certificateId } = enrolment;
  const dateRange = formatIntervalDays(i18n, run, run.venue.timeZone, useTodayMs());
  const badge = useEnrolmentBadge(enrolment);
  const venues = describeVenues(i18n, buildSchedule(run));
  const isCancelled = status === 'cancelled';

  return (
    <Card
      aria-label={[run.course.title, dateRange, venues.text, overlapText, badge.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(run.id)}
      cornerControl={
        certificateId && <CertificateButton certificateId={certificateId} courseTitle={run.course.title} />
      }
      style={[styles.card, isCancelled && styles.cancelledCard]}
    >
      <DateTile
        instant={run.startsAt}
        timeZone={run.venue.timeZone}
        color={isCancelled ? 'textSecondary' : 'primary'}
      />
      <View style={styles.content}>
        <AppText variant="heading" color={isCancelled ? 'textSecondary' : 'text'}>
          {run.course.title}
        </AppText>
        <DetailLine icon="calendar-outline" text={dateRange} />
        <DetailLine {...venues} />
        {overlapText && <DetailLine icon="warning" color="warning" text={overlapText} />}
        <Badge {...badge} />
      </View>
    </Card>
  );
}

export default memo(EnrolmentCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  cancelledCard: { backgroundColor: 'transparent' },
  content: { flex: 1, gap: SPACING.xs },
});
