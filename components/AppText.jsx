import { StyleSheet, Text } from 'react-native';
import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** `variant` is a key of TYPOGRAPHY; `color` names a theme colour, here and in every other component. */
export default function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return <Text style={[styles.text, TYPOGRAPHY[variant], { color: colors[color] }, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  text: { minWidth: 0, maxWidth: '100%' },
});
