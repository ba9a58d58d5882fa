import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import EvaluationTiles from '@/components/evaluations/EvaluationTiles';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useLocationActions } from '@/hooks/useLocationActions';
import { useTranslation } from '@/hooks/useTranslation';
import ActionTile from './ActionTile';
import ContactTile from './ContactTile';

/** The actions of a course. "Join online" and "Directions" lead to the next course session of `schedule`. */
export default function CourseActions({ enrolment: { run, status }, schedule }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { calendar } = useAccount();
  const locationActions = useLocationActions(
    schedule.find(({ isRemaining }) => isRemaining) ?? schedule.at(-1),
  );
  const isCancelled = status === 'cancelled';

  return (
    <View style={styles.grid}>
      {!isCancelled && (
        <ActionTile
          icon="calendar-outline"
          label={t('course.addToCalendar')}
          onPress={() => calendar.addRun(run.id)}
        />
      )}
      {locationActions.map((action) => (
        <ActionTile key={action.icon} {...action} />
      ))}
      {run.documentsEnabled && !isCancelled && (
        <ActionTile
          icon="document-text-outline"
          label={t('documents.title')}
          onPress={() => navigate('Documents', { runId: run.id })}
        />
      )}
      <EvaluationTiles runId={run.id} />
      {run.messagesEnabled && (
        <ActionTile
          icon="mail-outline"
          label={t('messages.title')}
          onPress={() => navigate('CourseMessages', { runId: run.id })}
        />
      )}
      {!isCancelled && <ContactTile run={run} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
