import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import AppText from './AppText';
import RowGroup from './RowGroup';

/** Each of `topicKeys` names a `title` and a `text` in the catalogues. */
export default function TopicList({ topicKeys }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {topicKeys.map((topicKey) => (
        <View key={topicKey} style={styles.topic}>
          <AppText role="heading" aria-level={3} variant="heading">
            {t(`${topicKey}.title`)}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {t(`${topicKey}.text`)}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.xs, paddingVertical: SPACING.lg },
});
