import { formatRelativeDate } from './relativeDates.js';

export function buildSampleMessages(participantId) {
  return [
    {
      id: 'office-hours',
      audience: 'all',
      title: 'New office hours',
      body: 'Our office now answers from 08:00 to 17:00 on weekdays. You can also write to courses@example.com.',
      sentAt: formatRelativeDate(-16, '11:20'),
    },
    {
      id: 'welcome',
      audience: 'run',
      runId: 'first-aid',
      title: 'Welcome to the course',
      body: 'Please read chapter 1 of the handbook before the first day.\n\nBus times: https://example.com/travel',
      sentAt: formatRelativeDate(-7, '09:05'),
    },
    {
      id: 'jacket',
      audience: 'participant',
      participantId,
      runId: 'fire-safety',
      title: 'Did you leave a jacket?',
      body: 'We found a green rain jacket after the course. It is waiting at reception.',
      sentAt: formatRelativeDate(-1, '16:40'),
    },
    {
      id: 'lunch',
      audience: 'run',
      runId: 'first-aid',
      title: 'Lunch tomorrow',
      body: 'Tell reception about any allergies when you arrive.',
    },
  ];
}
