import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import AppText from './AppText';
import TextButton from './TextButton';

/** A centred dialog. Cancel, the backdrop and Android's back button call `onClose`. */
export default function Dialog({ isVisible, title, message, onClose, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View style={[styles.backdrop, { paddingVertical: SPACING.xl + Math.max(top, bottom) }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onClose} style={[styles.dialog, { backgroundColor: colors.card }]}>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <AppText role="heading" aria-level={2} variant="title">
              {title}
            </AppText>
            {message && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          <TextButton label={t('common.cancel')} onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: 'rgba(8, 13, 26, 0.6)',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.dialog,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.sm },
});
