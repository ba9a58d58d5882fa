import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

export default function EmptyState({ icon, title, description, actionLabel, onAction, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={80} isRound />
      <AppText role="heading" aria-level={2} variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary" style={styles.text}>
        {description}
      </AppText>
      {onAction && <Button label={actionLabel} onPress={onAction} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  text: { textAlign: 'center' },
});
