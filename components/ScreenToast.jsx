import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import Card from './Card';
import StatusMessage from './StatusMessage';

// In large text, a message with a long course title would otherwise fill the screen.
const MAX_LINE_COUNT = 8;

function ToastCard({ toast }) {
  const { t } = useTranslation();
  const { removeToast } = useServices().toasts;
  const bottomInset = useBottomInset();
  const { messageKey, parameters, tone, action } = toast;

  useLayoutEffect(() => () => removeToast(toast), [removeToast, toast]);

  function runToastAction() {
    removeToast(toast);
    action.onPress();
  }

  return (
    <View testID="toast" style={[styles.container, { paddingBottom: SPACING.md + bottomInset }]}>
      <Card edgeColor={tone} style={styles.card}>
        <StatusMessage
          icon={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          iconColor={tone}
          message={t(messageKey, parameters)}
          numberOfLines={MAX_LINE_COUNT}
          action={action && { label: t(action.labelKey), onPress: runToastAction }}
        />
      </Card>
    </View>
  );
}

/**
 * Shows `toast` on the focused screen and removes it when that screen loses the focus. It takes its own space
 * below the content, so it covers no control and moves no list.
 */
export default function ScreenToast({ toast }) {
  return useIsFocused() && <ToastCard toast={toast} />;
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, paddingTop: SPACING.sm },
  card: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    boxShadow: '0 2px 8px rgba(16, 24, 40, 0.16)',
  },
});
