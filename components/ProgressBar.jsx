import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export default function ProgressBar({ label, fraction }) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.primary }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACING.xs, borderRadius: SPACING.xs },
});
