import AppText from '@/components/AppText';
import ProgressBar from '@/components/ProgressBar';
import SplitRow from '@/components/SplitRow';
import { useEnrolment } from '@/hooks/useEnrolments';
import { useDistinctName } from '@/hooks/useEvaluations';
import { useTodayMs } from '@/hooks/useNow';
import { hasAnswer } from '@/utils/domain/evaluations';
import { formatAnswerDeadline } from '@/utils/evaluationText';

export default function EvaluationHeader({ evaluation, draftAnswers }) {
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
          {formatAnswerDeadline(evaluation, run, todayMs)}
        </AppText>
        {requiredCount > 0 && (
          <AppText variant="detail" color="textSecondary">
            {`${answeredCount} of ${requiredCount} required answered`}
          </AppText>
        )}
      </SplitRow>
      {requiredCount > 0 && <ProgressBar label="Required answers" fraction={answeredCount / requiredCount} />}
    </>
  );
}
