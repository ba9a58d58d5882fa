import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';
import TextButton from './TextButton';

/** A `message` that screen readers announce, with the props of a TextButton as its optional `action`. */
export default function StatusMessage({
  icon,
  iconColor,
  textColor,
  message,
  action,
  numberOfLines,
  isAnnounced = true,
}) {
  useAnnouncement(isAnnounced && message);
  return (
    <View role={isAnnounced ? 'alert' : 'status'} style={styles.row}>
      <Icon name={icon} color={iconColor} size={18} />
      <View style={styles.content}>
        <AppText variant="label" color={textColor} numberOfLines={numberOfLines} style={styles.message}>
          {message}
        </AppText>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  // The basis keeps a short action beside a long message, and moves a wide one below it.
  message: { flexGrow: 1, flexBasis: '60%', paddingVertical: SPACING.sm, fontWeight: '600' },
});
