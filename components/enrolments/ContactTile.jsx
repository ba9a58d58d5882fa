import { useState } from 'react';
import ContactDialog from '@/components/ContactDialog';
import { useTodayMs } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { formatIntervalDays } from '@/utils/scheduleText';
import ActionTile from './ActionTile';

export default function ContactTile({ run }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const days = formatIntervalDays(i18n, run, run.venue.timeZone, useTodayMs(), { omittedYear: null });
  return (
    <>
      <ActionTile icon="call-outline" label={t('contact.action')} onPress={() => setIsOpen(true)} />
      <ContactDialog
        isVisible={isOpen}
        message={t('contact.coursePrompt')}
        subject={t('contact.bookingSubject', { course: run.course.title, days })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
