import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import AppText from './AppText';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="overline" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
});
