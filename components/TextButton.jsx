import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';

export default function TextButton({ label, color = 'primary', isUnderlined = false, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <AppText variant="label" color={color} style={[styles.label, isUnderlined && styles.underlined]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  label: { textAlign: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
