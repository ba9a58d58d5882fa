import { useNavigation } from '@react-navigation/native';
import ListRow from '@/components/ListRow';
import RowGroup from '@/components/RowGroup';
import { useEnrolment } from '@/hooks/useEnrolments';
import { useEvaluations } from '@/hooks/useEvaluations';
import { useTodayMs } from '@/hooks/useNow';
import { formatDeadline } from '@/utils/scheduleText';

// Those that close first are shown; the others follow as these are answered.
const MAX_PROMPT_COUNT = 2;

function EvaluationPrompt({ evaluation }) {
  const navigation = useNavigation();
  const run = useEnrolment(evaluation.runId).data?.run;
  const todayMs = useTodayMs();
  if (!run) return null;
  return (
    <RowGroup edgeColor="warning">
      <ListRow
        icon="star-outline"
        title={`How was ${run.course.title}?`}
        details={[`Answer by ${formatDeadline(evaluation.closesAt, todayMs, run.venue.timeZone)}`]}
        onPress={() => navigation.navigate('Evaluation', { evaluationId: evaluation.id })}
      />
    </RowGroup>
  );
}

export default function EvaluationPrompts() {
  const { openEvaluations } = useEvaluations();
  return openEvaluations
    .slice(0, MAX_PROMPT_COUNT)
    .map((evaluation) => <EvaluationPrompt key={evaluation.id} evaluation={evaluation} />);
}
