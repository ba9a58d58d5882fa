import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useEvaluations } from '@/hooks/useEvaluations';
import { useVenueAction } from '@/hooks/useVenueAction';
import ActionTile from './ActionTile';

export default function CourseActions({ enrolment: { run, status } }) {
  const { navigate } = useNavigation();
  const { calendar } = useAccount();
  const venueAction = useVenueAction(run.venue);
  const { openEvaluations, answeredEvaluations } = useEvaluations(run.id);
  const isCancelled = status === 'cancelled';

  const renderEvaluationTiles = (evaluations, tileProps) =>
    evaluations.map(({ id }) => (
      <ActionTile key={id} {...tileProps} onPress={() => navigate('Evaluation', { evaluationId: id })} />
    ));

  return (
    <View style={styles.grid}>
      {!isCancelled && (
        <ActionTile icon="calendar-outline" label="Add to calendar" onPress={() => calendar.addRun(run.id)} />
      )}
      <ActionTile {...venueAction} />
      {run.documentsEnabled && !isCancelled && (
        <ActionTile
          icon="document-text-outline"
          label="Documents"
          onPress={() => navigate('Documents', { runId: run.id })}
        />
      )}
      {renderEvaluationTiles(openEvaluations, { icon: 'star-outline', label: 'Evaluation' })}
      {renderEvaluationTiles(answeredEvaluations, { icon: 'checkmark-done-outline', label: 'Your answers' })}
      {run.messagesEnabled && (
        <ActionTile
          icon="mail-outline"
          label="Messages"
          onPress={() => navigate('CourseMessages', { runId: run.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
