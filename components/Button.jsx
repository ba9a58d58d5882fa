import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'tint', foreground: 'primary' },
  inverse: { background: 'onPrimary', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'background' },
  disabled: { background: 'border', foreground: 'textSecondary' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, { backgroundColor: colors[background] }]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={18} />}
      <AppText variant="heading" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
