import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import SplitRow from '@/components/SplitRow';
import { SPACING } from '@/constants/theme';
import { useCourseTitle } from '@/hooks/useEnrolments';
import { useIsUnread } from '@/hooks/useMessages';
import { useTodayMs } from '@/hooks/useNow';
import { formatRecentTime } from '@/utils/scheduleText';

// More than two lines can show. The u flag keeps an emoji whole.
const PREVIEW_PATTERN = /^[^]{0,240}/u;

function MessageCard({ message, onOpen }) {
  const isUnread = useIsUnread(message);
  const courseTitle = useCourseTitle(message.runId);
  const sentTime = formatRecentTime(message.sentAt, useTodayMs());

  return (
    <Card
      aria-label={[message.title, isUnread && 'unread', courseTitle, sentTime].filter(Boolean).join(', ')}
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
        {message.body.match(PREVIEW_PATTERN)[0].replace(/\s+/g, ' ')}
      </AppText>
      {courseTitle && <Badge label={courseTitle} />}
    </Card>
  );
}

export default memo(MessageCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.xs + 2 },
});
