import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function DetailLine({ icon, text, color = 'textSecondary', variant = 'detail' }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} color={color} size={15} />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
