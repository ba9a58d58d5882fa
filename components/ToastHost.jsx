import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import Card from './Card';
import Notice from './Notice';

// Toasts appear below the screen's header, so that they never cover Back.
const HEADER_CLEARANCE = 64;
const OFFLINE_BAR_CLEARANCE = 44;
const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 8000;

function renderToast({ isVisible, hide, props: { message, tone, action } }) {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  if (!isVisible) return null;

  function runToastAction() {
    hide();
    action.onPress();
  }

  return (
    <View style={CONTENT_COLUMN}>
      <Card edgeColor={tone} style={styles.toast}>
        <Notice
          icon={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          iconColor={tone}
          message={message}
          // The toast's swipe handler would otherwise take over a press that moves by two points.
          action={action && { label: action.label, onPress: runToastAction, cancelable: false }}
        />
      </Card>
    </View>
  );
}

const TOAST_CONFIG = { notice: renderToast };

export default function ToastHost() {
  const { auth, connectivity, toasts } = useServices();
  const { top } = useSafeAreaInsets();

  useEffect(
    () =>
      toasts.subscribe((toast) =>
        Toast.show({
          props: toast,
          topOffset:
            top + HEADER_CLEARANCE + (connectivity.store.getState().isOffline ? OFFLINE_BAR_CLEARANCE : 0),
          visibilityTime: toast.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
        }),
      ),
    [connectivity, toasts, top],
  );
  useEffect(() => auth.store.subscribe(() => Toast.hide()), [auth]);

  return <Toast type="notice" config={TOAST_CONFIG} />;
}

const styles = StyleSheet.create({
  toast: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    boxShadow: '0 6px 20px rgba(16, 24, 40, 0.2)',
  },
});
