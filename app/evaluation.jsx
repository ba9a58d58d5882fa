import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QuestionCard from '@/components/evaluations/QuestionCard';
import ProgressBar from '@/components/ProgressBar';
import QueryContent from '@/components/QueryContent';
import Screen from '@/components/Screen';
import SplitRow from '@/components/SplitRow';
import { SPACING } from '@/constants/theme';
import { useCourseTitle } from '@/hooks/useEnrolments';
import { useEvaluation, useEvaluationDraft } from '@/hooks/useEvaluations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { hasAnswer, isEvaluationOpen } from '@/utils/domain/evaluations';

function EvaluationForm({ evaluation }) {
  const { draftAnswers, setAnswer, submitAnswers, isSubmitting } = useEvaluationDraft(evaluation);
  const courseTitle = useCourseTitle(evaluation.runId);
  const isOffline = useIsOffline();
  const requiredQuestions = evaluation.questions.filter((question) => question.required);
  const answeredCount = requiredQuestions.filter((question) => hasAnswer(question, draftAnswers)).length;
  const requiredCount = requiredQuestions.length;
  const progressText = requiredCount > 0 && `${answeredCount} of ${requiredCount} required answered`;

  return (
    <>
      <SplitRow>
        <AppText variant="detail" color="textSecondary">
          {courseTitle}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {progressText}
        </AppText>
      </SplitRow>
      {progressText && <ProgressBar label="Required answers" fraction={answeredCount / requiredCount} />}
      {evaluation.questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={draftAnswers[question.id]}
          isReadOnly={isSubmitting}
          onChange={(answer) => setAnswer(question.id, answer)}
        />
      ))}
      <View style={styles.footer}>
        {isOffline && (
          <Banner
            icon="cloud-offline-outline"
            color="warning"
            message="Your answers are saved on this phone. Go online to submit them."
          />
        )}
        <Button
          label="Submit"
          isBusy={isSubmitting}
          isDisabled={isOffline || answeredCount < requiredCount}
          onPress={submitAnswers}
        />
      </View>
    </>
  );
}

function SubmittedAnswers({ evaluation: { questions, response } }) {
  return (
    <>
      <Banner icon="checkmark-circle" color="success" message="Thank you, your answers were submitted." />
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={response.answers[question.id]}
          isReadOnly
        />
      ))}
    </>
  );
}

function EvaluationContent({ evaluation }) {
  const nowMs = useNow();
  if (evaluation.response) return <SubmittedAnswers evaluation={evaluation} />;
  if (isEvaluationOpen(evaluation, nowMs)) return <EvaluationForm evaluation={evaluation} />;
  return Date.parse(evaluation.opensAt) > nowMs ? (
    <EmptyState
      icon="time-outline"
      title="This evaluation has not opened yet."
      description="It will appear under My courses."
    />
  ) : (
    <EmptyState
      icon="lock-closed-outline"
      title="This evaluation has closed."
      description="You can still send your feedback to the course provider."
    />
  );
}

export default function EvaluationScreen({ route }) {
  const evaluationQuery = useEvaluation(route.params.evaluationId);
  return (
    <Screen title="Evaluation">
      {/* The key scrolls back to the top, where the thank-you text is, when a response arrives. */}
      <QueryContent key={evaluationQuery.data?.response?.id} query={evaluationQuery}>
        {(evaluation) => <EvaluationContent evaluation={evaluation} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.md },
});
