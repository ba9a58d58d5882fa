import { useState } from 'react';
import ContactDialog from '@/components/ContactDialog';
import { useTodayMs } from '@/hooks/useNow';
import { formatIntervalDays } from '@/utils/scheduleText';
import ActionTile from './ActionTile';

export default function ContactTile({ run }) {
  const [isOpen, setIsOpen] = useState(false);
  const days = formatIntervalDays(run, run.venue.timeZone, useTodayMs(), { omittedYear: null });
  return (
    <>
      <ActionTile icon="call-outline" label="Contact" onPress={() => setIsOpen(true)} />
      <ContactDialog
        isVisible={isOpen}
        message="Running late, unwell, or have a question about this course?"
        subject={`My booking: ${run.course.title}, ${days}`}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
