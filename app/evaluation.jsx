import { useRef } from 'react';
import Banner from '@/components/Banner';
import EmptyState from '@/components/EmptyState';
import EvaluationForm from '@/components/evaluations/EvaluationForm';
import QuestionCard from '@/components/evaluations/QuestionCard';
import UnsentAnswers from '@/components/evaluations/UnsentAnswers';
import QueryFallback from '@/components/QueryFallback';
import Screen from '@/components/Screen';
import ScrollContent from '@/components/ScrollContent';
import { useEvaluation } from '@/hooks/useEvaluations';
import { useNow } from '@/hooks/useNow';
import { useRefresh } from '@/hooks/useRefresh';
import { useTranslation } from '@/hooks/useTranslation';
import { isEvaluationOpen } from '@/utils/domain/evaluations';

function EvaluationContent({ evaluation, scrollViewRef }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { questions, response, opensAt } = evaluation;
  if (response) {
    return questions.map((question) => (
      <QuestionCard key={question.id} question={question} answer={response.answers[question.id]} isReadOnly />
    ));
  }
  if (isEvaluationOpen(evaluation, nowMs)) {
    return <EvaluationForm evaluation={evaluation} scrollViewRef={scrollViewRef} />;
  }
  return Date.parse(opensAt) > nowMs ? (
    <EmptyState
      icon="time-outline"
      title={t('evaluation.notOpenTitle')}
      description={t('evaluation.notOpenText')}
    />
  ) : (
    <EmptyState
      icon="lock-closed-outline"
      title={t('evaluation.closedTitle')}
      description={t('evaluation.closedText')}
    />
  );
}

export default function EvaluationScreen({ route }) {
  const { t } = useTranslation();
  const { evaluationId } = route.params;
  const evaluationQuery = useEvaluation(evaluationId);
  const evaluation = evaluationQuery.data;
  const refresh = useRefresh();
  const scrollViewRef = useRef();
  return (
    <Screen title={t('evaluation.title')}>
      {/* The key scrolls back to the top, where the thank-you text is, when a response arrives. */}
      <ScrollContent key={evaluation?.response?.id} ref={scrollViewRef} refresh={refresh}>
        {evaluation?.response && (
          <Banner icon="checkmark-circle" color="success" message={t('evaluation.submitted')} />
        )}
        <UnsentAnswers evaluationId={evaluationId} runId={evaluation?.runId} />
        {evaluation ? (
          <EvaluationContent evaluation={evaluation} scrollViewRef={scrollViewRef} />
        ) : (
          <QueryFallback query={evaluationQuery} />
        )}
      </ScrollContent>
    </Screen>
  );
}
