import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';

/** The background of a screen, clear of the status bar, the display's cut-outs and the keyboard. */
export default function ScreenFrame({ children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // An edge-to-edge Android window is not resized for the keyboard. On iOS the scroll view adjusts itself.
      enabled={Platform.OS === 'android'}
      style={[
        styles.frame,
        { backgroundColor: colors.background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
