import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '@/hooks/useServices';
import { useStore } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import ScreenToast from './ScreenToast';

/** The background of a screen, clear of the status bar, the display's cut-outs and the keyboard. */
export default function ScreenFrame({ children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { toast } = useStore(useServices().toasts.store);
  const isInNavigator = useContext(NavigationContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // An edge-to-edge Android window is not resized for the keyboard. On iOS a scroll view adjusts itself,
      // but the toast below it would be hidden.
      enabled={Platform.OS === 'android' || toast !== null}
      style={[
        styles.frame,
        { backgroundColor: colors.background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
      {toast && isInNavigator && <ScreenToast toast={toast} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
