import { StyleSheet, View } from 'react-native';
import ListRow from '@/components/ListRow';
import RowGroup from '@/components/RowGroup';
import TextButton from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { useReminderOffer } from '@/hooks/useNotifications';

export default function ReminderOffer() {
  const { isOffered, acceptOffer, declineOffer } = useReminderOffer();
  if (!isOffered) return null;
  return (
    <RowGroup>
      <ListRow icon="alarm-outline" title="Get a reminder the day before?" />
      <View style={styles.answers}>
        <TextButton label="No thanks" color="textSecondary" onPress={declineOffer} />
        <TextButton label="Turn on reminders" onPress={acceptOffer} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.xl },
});
