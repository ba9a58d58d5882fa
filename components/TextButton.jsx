import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';

export default function TextButton({ label, color = 'primary', isUnderlined = false, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <AppText variant="label" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
