import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ConfirmDialog from '@/components/ConfirmDialog';
import TextButton from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { useCourseTitle } from '@/hooks/useEnrolments';
import { useUnsentAnswers } from '@/hooks/useEvaluations';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useProvider } from '@/hooks/useProvider';
import { useTranslation } from '@/hooks/useTranslation';
import { buildEmailUrl } from '@/utils/domain/contactUrls';

/** The text typed for `evaluationId` that can no longer be submitted, with a way to e-mail it. */
export default function UnsentAnswers({ evaluationId, runId }) {
  const { t } = useTranslation();
  const { unsentAnswers, discardUnsentAnswers } = useUnsentAnswers(evaluationId);
  const courseTitle = useCourseTitle(runId);
  const { provider } = useProvider();
  const openUrl = useOpenUrl();
  const [isConfirming, setIsConfirming] = useState(false);
  if (unsentAnswers.length === 0) return null;

  function emailAnswers() {
    const subject = courseTitle
      ? t('unsentAnswers.courseSubject', { course: courseTitle })
      : t('unsentAnswers.subject');
    const body = unsentAnswers
      .map(({ label, text }) => [label, text].filter(Boolean).join('\n'))
      .join('\n\n');
    openUrl(buildEmailUrl(provider.email, { subject, body }));
  }

  return (
    <Card edgeColor="warning" style={styles.card}>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('unsentAnswers.title')}
      </AppText>
      {unsentAnswers.map(({ questionId, label = t('unsentAnswers.removedQuestion'), text }) => (
        <View key={questionId}>
          <AppText variant="detail" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      <Button label={t('unsentAnswers.send')} isDisabled={!provider} onPress={emailAnswers} />
      <TextButton label={t('unsentAnswers.delete')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('unsentAnswers.deleteTitle')}
        message={t('unsentAnswers.deleteText')}
        confirmLabel={t('unsentAnswers.confirmDelete')}
        onConfirm={discardUnsentAnswers}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
