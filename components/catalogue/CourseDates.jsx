import { useState } from 'react';
import ListRow from '@/components/ListRow';
import RowGroup from '@/components/RowGroup';
import Section from '@/components/Section';
import TextButton from '@/components/TextButton';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { formatIntervalDays } from '@/utils/scheduleText';

const COLLAPSED_RUN_COUNT = 4;

/** The upcoming `runs` of a catalogue course, each with its own city. */
export default function CourseDates({ runs }) {
  const { t, i18n } = useTranslation();
  const todayMs = useTodayMs();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRuns = isExpanded ? runs : runs.slice(0, COLLAPSED_RUN_COUNT);
  return (
    <Section title={t('explore.upcomingDates')}>
      <RowGroup>
        {visibleRuns.map((run) => (
          <ListRow
            key={run.id}
            icon={run.online ? 'videocam-outline' : 'calendar-outline'}
            title={formatIntervalDays(i18n, run, run.timeZone, todayMs)}
            details={[[...new Set([run.city, run.venueName])].join(' · ')]}
          />
        ))}
        {visibleRuns.length < runs.length && (
          <TextButton
            label={t('explore.showAllDates', { count: runs.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
