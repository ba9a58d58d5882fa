import { StyleSheet } from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import IconTile from '@/components/IconTile';
import { SPACING } from '@/constants/theme';

export default function ActionTile({ icon, label, onPress }) {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} size={34} />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minWidth: '48%',
    maxWidth: '100%',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
