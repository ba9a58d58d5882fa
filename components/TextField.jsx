import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

export default function TextField({
  label,
  isLabelHidden = false,
  isRound = false,
  icon,
  trailing,
  error,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = colors[error ? 'error' : isFocused ? 'primary' : 'controlBorder'];
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isRound && styles.roundBox,
          { backgroundColor: colors.card, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput, { color: colors.text }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error && (
        <AppText role="alert" variant="label" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  roundBox: { borderRadius: MIN_CONTROL_HEIGHT },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_CONTROL_HEIGHT,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // It scrolls instead of growing, because iOS would let it grow behind the keyboard.
  multilineInput: { height: 3 * MIN_CONTROL_HEIGHT, textAlignVertical: 'top' },
});
