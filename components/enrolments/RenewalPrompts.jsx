import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import ContactDialog from '@/components/ContactDialog';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { useEnrolment } from '@/hooks/useEnrolments';
import { useExpiringCertificates } from '@/hooks/useExpiringCertificates';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { describeExpiry } from '@/utils/documentText';
import { formatRunSummary } from '@/utils/scheduleText';

function RenewalPrompt({ certificate: { runId, courseId, expiresAt, nextRuns } }) {
  const { t, i18n } = useTranslation();
  const { navigate } = useNavigation();
  const nowMs = useNow();
  const [isContactOpen, setIsContactOpen] = useState(false);
  const run = useEnrolment(runId).data?.run;
  if (!run) return null;

  const courseTitle = run.course.title;
  const title = t('renewal.title', { course: courseTitle });
  const expiry = describeExpiry(i18n, expiresAt, nowMs, run.venue.timeZone);
  const dates = [...new Set(nextRuns.map((nextRun) => formatRunSummary(i18n, nextRun, nowMs)))];
  const caption = dates.length > 0 ? t('renewal.nextDates') : t('renewal.askForDates');

  return (
    <>
      <Card
        edgeColor="warning"
        aria-label={[title, expiry.text, caption, ...dates].join(', ')}
        onPress={() =>
          dates.length > 0 ? navigate('CatalogueCourse', { courseId }) : setIsContactOpen(true)
        }
        style={styles.card}
      >
        <ListRow
          accessible={false}
          icon="ribbon-outline"
          title={title}
          trailing={<Icon name="chevron-forward" color="textSecondary" />}
        >
          <AppText variant="detail" color={expiry.color}>
            {expiry.text}
          </AppText>
        </ListRow>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <View style={styles.dates}>
          {dates.map((date) => (
            <Badge key={date} label={date} />
          ))}
        </View>
      </Card>
      <ContactDialog
        isVisible={isContactOpen}
        message={t('renewal.noDates', { course: courseTitle })}
        subject={t('renewal.subject', { course: courseTitle })}
        onClose={() => setIsContactOpen(false)}
      />
    </>
  );
}

export default function RenewalPrompts() {
  return useExpiringCertificates().map((certificate) => (
    <RenewalPrompt key={certificate.id} certificate={certificate} />
  ));
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
