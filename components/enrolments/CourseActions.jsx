import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useVenueAction } from '@/hooks/useVenueAction';
import ActionTile from './ActionTile';

export default function CourseActions({ enrolment }) {
  const venueAction = useVenueAction(enrolment.run.venue);
  return (
    <View style={styles.grid}>
      <ActionTile {...venueAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
