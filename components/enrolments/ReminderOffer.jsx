import { StyleSheet, View } from 'react-native';
import ListRow from '@/components/ListRow';
import RowGroup from '@/components/RowGroup';
import TextButton from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { useReminderOffer } from '@/hooks/useNotifications';
import { useTranslation } from '@/hooks/useTranslation';

export default function ReminderOffer() {
  const { t } = useTranslation();
  const { isOffered, acceptOffer, declineOffer } = useReminderOffer();
  if (!isOffered) return null;
  return (
    <RowGroup>
      <ListRow icon="alarm-outline" title={t('reminderOffer.title')} />
      <View style={styles.answers}>
        <TextButton label={t('reminderOffer.decline')} color="textSecondary" onPress={declineOffer} />
        <TextButton label={t('reminderOffer.accept')} onPress={acceptOffer} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.xl },
});
