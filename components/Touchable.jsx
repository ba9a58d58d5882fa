import { Platform, Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

/** A button with the minimum touch size and pressed feedback. `onPress` receives no event. */
export default function Touchable({ role = 'button', onPress, style, ...pressableProps }) {
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would not say that one can be pressed.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchable, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
