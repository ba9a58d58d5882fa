import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import SplitRow from '@/components/SplitRow';
import { SPACING } from '@/constants/theme';
import { useCourseTitle } from '@/hooks/useEnrolments';
import { useIsUnread } from '@/hooks/useMessages';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { getMessagePreview } from '@/utils/inbox';
import { formatRecentTime } from '@/utils/scheduleText';

function MessageCard({ message, onOpen }) {
  const { t, i18n } = useTranslation();
  const isUnread = useIsUnread(message);
  const courseTitle = useCourseTitle(message.runId);
  const sentTime = formatRecentTime(i18n, message.sentAt, useTodayMs());

  return (
    <Card
      aria-label={[
        message.title,
        isUnread && t('messages.unreadState'),
        message.editedAt && t('messages.editedState'),
        courseTitle,
        sentTime,
      ]
        .filter(Boolean)
        .join(', ')}
      edgeColor={isUnread && 'primary'}
      onPress={() => onOpen(message.id)}
      style={styles.card}
    >
      <SplitRow>
        <AppText variant={isUnread ? 'heading' : 'body'}>{message.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {sentTime}
        </AppText>
      </SplitRow>
      <AppText variant="detail" color="textSecondary" numberOfLines={2}>
        {getMessagePreview(message)}
      </AppText>
      {Boolean(courseTitle || message.editedAt) && (
        <View style={styles.badges}>
          {courseTitle && <Badge label={courseTitle} />}
          {message.editedAt && <Badge label={t('messages.edited')} color="warning" />}
        </View>
      )}
    </Card>
  );
}

export default memo(MessageCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.xs + 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
