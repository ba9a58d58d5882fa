import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import AppText from './AppText';
import RowGroup from './RowGroup';

export default function TopicList({ topics }) {
  return (
    <RowGroup>
      {topics.map(({ title, text }) => (
        <View key={title} style={styles.topic}>
          <AppText role="heading" aria-level={3} variant="heading">
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {text}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.xs, paddingVertical: SPACING.lg },
});
