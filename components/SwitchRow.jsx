import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import ListRow from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;
const TIMING = { duration: MOTION_DURATION_MS };

function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const trackColor = isOn ? colors.primary : colors.controlBorder;
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <Animated.View style={[styles.track, isOn === undefined && styles.unknownState, trackStyle]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.card }, thumbStyle]} />
    </Animated.View>
  );
}

/** A row that is one switch. It is disabled, and shows no position, while `isOn` is undefined. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { system } = useServices().device;

  function toggleSwitch() {
    system.playHaptic();
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(isOn)}
      disabled={isOn === undefined}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={toggleSwitch}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  unknownState: { opacity: 0 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE },
});
