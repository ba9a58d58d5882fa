import AppText from '@/components/AppText';
import ProgressBar from '@/components/ProgressBar';
import SplitRow from '@/components/SplitRow';
import { useEnrolment } from '@/hooks/useEnrolments';
import { useDistinctName } from '@/hooks/useEvaluations';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { hasAnswer } from '@/utils/domain/evaluations';
import { formatAnswerDeadline } from '@/utils/evaluationText';

export default function EvaluationHeader({ evaluation, draftAnswers }) {
  const { t, i18n } = useTranslation();
  const run = useEnrolment(evaluation.runId).data?.run;
  const name = useDistinctName(evaluation) ?? evaluation.title;
  const todayMs = useTodayMs();
  const requiredQuestions = evaluation.questions.filter((question) => question.required);
  const requiredCount = requiredQuestions.length;
  const answeredCount = requiredQuestions.filter((question) => hasAnswer(question, draftAnswers)).length;

  return (
    <>
      <AppText variant="heading">{[run?.course.title, name].filter(Boolean).join(' · ')}</AppText>
      <SplitRow>
        <AppText variant="detail" color="textSecondary">
          {formatAnswerDeadline(i18n, evaluation, run, todayMs)}
        </AppText>
        {requiredCount > 0 && (
          <AppText variant="detail" color="textSecondary">
            {t('evaluation.progress', { answered: answeredCount, total: requiredCount })}
          </AppText>
        )}
      </SplitRow>
      {requiredCount > 0 && (
        <ProgressBar label={t('evaluation.requiredAnswers')} fraction={answeredCount / requiredCount} />
      )}
    </>
  );
}
