import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import DetailLine from '@/components/DetailLine';
import { SPACING } from '@/constants/theme';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { formatNextStart } from '@/utils/scheduleText';
import HeartButton from './HeartButton';

function CourseCard({ course, isDisabled = false, onOpen, onRemove }) {
  const { t, i18n } = useTranslation();
  const nextStart = formatNextStart(i18n, course, useTodayMs());
  return (
    <Card
      aria-label={`${course.title}, ${course.category}, ${nextStart}, ${course.city}`}
      {...(onRemove && {
        accessibilityActions: [{ name: 'remove', label: t('wishlist.remove') }],
        onAccessibilityAction: () => onRemove(),
      })}
      cornerControl={<HeartButton course={course} onRemove={onRemove} />}
      disabled={isDisabled}
      onPress={() => onOpen(course.id)}
      style={styles.card}
    >
      <Badge label={course.category} color={course.bookable ? 'primary' : 'textSecondary'} />
      <AppText variant="heading" color={course.bookable ? 'text' : 'textSecondary'}>
        {course.title}
      </AppText>
      <View style={styles.details}>
        <DetailLine icon="calendar-outline" text={nextStart} />
        <DetailLine icon="location-outline" text={course.city} />
      </View>
    </Card>
  );
}

export default memo(CourseCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
