import { useNavigation } from '@react-navigation/native';
import ActionTile from '@/components/enrolments/ActionTile';
import { useDistinctName, useEvaluations } from '@/hooks/useEvaluations';
import { useTranslation } from '@/hooks/useTranslation';

function EvaluationTile({ evaluation }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const name = useDistinctName(evaluation);
  const tileProps = evaluation.response
    ? {
        icon: 'checkmark-done-outline',
        label: name ? t('evaluation.namedAnswers', { name }) : t('evaluation.answers'),
      }
    : { icon: 'star-outline', label: name ?? t('evaluation.title') };
  return (
    <ActionTile {...tileProps} onPress={() => navigate('Evaluation', { evaluationId: evaluation.id })} />
  );
}

export default function EvaluationTiles({ runId }) {
  const { openEvaluations, answeredEvaluations } = useEvaluations(runId);
  return [...openEvaluations, ...answeredEvaluations].map((evaluation) => (
    <EvaluationTile key={evaluation.id} evaluation={evaluation} />
  ));
}
