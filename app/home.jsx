import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '@/components/EmptyState';
import EnrolmentCard from '@/components/enrolments/EnrolmentCard';
import NextCourseSessionCard from '@/components/enrolments/NextCourseSessionCard';
import ReminderOffer from '@/components/enrolments/ReminderOffer';
import RenewalPrompts from '@/components/enrolments/RenewalPrompts';
import EvaluationPrompts from '@/components/evaluations/EvaluationPrompts';
import QueryList from '@/components/QueryList';
import Screen from '@/components/Screen';
import SegmentedControl from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useEnrolments } from '@/hooks/useEnrolments';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { formatOverlap } from '@/utils/scheduleText';

export default function HomeScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { enrolmentsQuery, upcoming, history, nextCourseSession, overlapsByRunId } = useEnrolments();
  const [segment, setSegment] = useState('upcoming');
  const isUpcoming = segment === 'upcoming';
  const openCourse = useCallback((runId) => navigation.navigate('Course', { runId }), [navigation]);
  const todayMs = useTodayMs();

  function renderEnrolment({ item }) {
    const overlap = overlapsByRunId[item.runId]?.[0];
    return (
      <EnrolmentCard
        enrolment={item}
        overlapText={overlap && formatOverlap(i18n, overlap, todayMs)}
        onOpen={openCourse}
      />
    );
  }

  return (
    <Screen title={t('home.title')} isTab>
      <QueryList
        testID="enrolment-list"
        query={enrolmentsQuery}
        items={isUpcoming ? upcoming : history}
        renderItem={renderEnrolment}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SegmentedControl
              label={t('home.title')}
              options={{ upcoming: t('home.upcoming'), history: t('home.history') }}
              value={segment}
              onChange={setSegment}
            />
            {isUpcoming && nextCourseSession && (
              <NextCourseSessionCard
                {...nextCourseSession}
                overlaps={overlapsByRunId[nextCourseSession.enrolment.runId]}
                onOpen={openCourse}
              />
            )}
            <EvaluationPrompts />
            {isUpcoming && <RenewalPrompts />}
            {isUpcoming && nextCourseSession && <ReminderOffer />}
          </View>
        }
        emptyState={
          isUpcoming ? (
            <EmptyState
              icon="school-outline"
              title={t('home.noUpcomingTitle')}
              description={t('home.noUpcomingText')}
              actionLabel={t('common.exploreCourses')}
              onAction={() => navigation.navigate('Explore')}
            />
          ) : (
            <EmptyState
              icon="time-outline"
              title={t('home.noHistoryTitle')}
              description={t('home.noHistoryText')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md },
});
