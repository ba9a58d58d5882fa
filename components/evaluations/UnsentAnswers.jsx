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
import { buildEmailUrl } from '@/utils/domain/contactUrls';

/** The text typed for `evaluationId` that can no longer be submitted, with a way to e-mail it. */
export default function UnsentAnswers({ evaluationId, runId }) {
  const { unsentAnswers, discardUnsentAnswers } = useUnsentAnswers(evaluationId);
  const courseTitle = useCourseTitle(runId);
  const { provider } = useProvider();
  const openUrl = useOpenUrl();
  const [isConfirming, setIsConfirming] = useState(false);
  if (unsentAnswers.length === 0) return null;

  function emailAnswers() {
    const subject = courseTitle ? `Feedback on ${courseTitle}` : 'Course feedback';
    const body = unsentAnswers
      .map(({ label, text }) => [label, text].filter(Boolean).join('\n'))
      .join('\n\n');
    openUrl(buildEmailUrl(provider.email, { subject, body }));
  }

  return (
    <Card edgeColor="warning" style={styles.card}>
      <AppText role="heading" aria-level={2} variant="heading">
        This text was not sent
      </AppText>
      {unsentAnswers.map(({ questionId, label = 'A question that was removed', text }) => (
        <View key={questionId}>
          <AppText variant="detail" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      <Button label="Send by e-mail" isDisabled={!provider} onPress={emailAnswers} />
      <TextButton label="Delete text" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this text?"
        message="It is stored only on this phone."
        confirmLabel="Delete"
        onConfirm={discardUnsentAnswers}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
