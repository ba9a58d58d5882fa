import { useNavigation } from '@react-navigation/native';
import ListRow from '@/components/ListRow';
import RowGroup from '@/components/RowGroup';
import { useEnrolment } from '@/hooks/useEnrolments';
import { useDistinctName, useEvaluations, useUnsentEvaluationIds } from '@/hooks/useEvaluations';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { formatAnswerDeadline } from '@/utils/evaluationText';

// Those that close first are shown; the others follow as these are answered.
const MAX_PROMPT_COUNT = 2;

function PromptRow({ evaluationId, ...rowProps }) {
  const { navigate } = useNavigation();
  return (
    <RowGroup edgeColor="warning">
      <ListRow {...rowProps} onPress={() => navigate('Evaluation', { evaluationId })} />
    </RowGroup>
  );
}

function OpenEvaluationPrompt({ evaluation }) {
  const { t, i18n } = useTranslation();
  const run = useEnrolment(evaluation.runId).data?.run;
  const name = useDistinctName(evaluation);
  const todayMs = useTodayMs();
  if (!run) return null;
  return (
    <PromptRow
      evaluationId={evaluation.id}
      icon="star-outline"
      title={t('evaluation.prompt', { course: run.course.title })}
      details={[name, formatAnswerDeadline(i18n, evaluation, run, todayMs)].filter(Boolean)}
    />
  );
}

export default function EvaluationPrompts() {
  const { t } = useTranslation();
  const { openEvaluations } = useEvaluations();
  const unsentEvaluationIds = useUnsentEvaluationIds();
  return (
    <>
      {openEvaluations.slice(0, MAX_PROMPT_COUNT).map((evaluation) => (
        <OpenEvaluationPrompt key={evaluation.id} evaluation={evaluation} />
      ))}
      {unsentEvaluationIds.map((evaluationId) => (
        <PromptRow
          key={evaluationId}
          evaluationId={evaluationId}
          icon="create-outline"
          title={t('unsentAnswers.promptTitle')}
          details={[t('unsentAnswers.promptText')]}
        />
      ))}
    </>
  );
}
