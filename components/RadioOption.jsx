import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function RadioOption({ label, isChecked, ...touchableProps }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.option}
      {...touchableProps}
    >
      <Icon
        name={isChecked ? 'radio-button-on' : 'radio-button-off'}
        color={isChecked ? 'primary' : 'textSecondary'}
        size={24}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  label: { flex: 1 },
});
