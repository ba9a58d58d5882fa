import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TINT_ALPHA } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import StatusMessage from './StatusMessage';

/** An inline StatusMessage on a background tinted with `color`. */
export default function Banner({ icon = 'alert-circle', color = 'error', action, ...messageProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[color] + TINT_ALPHA }]}>
      <StatusMessage
        icon={icon}
        iconColor={color}
        textColor={color}
        {...messageProps}
        action={action && { ...action, color, isUnderlined: true }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
});
