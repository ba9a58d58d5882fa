import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TINT_ALPHA } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import AppText from './AppText';

export default function Badge({ label, color = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] + TINT_ALPHA }]}>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.badge,
  },
});
