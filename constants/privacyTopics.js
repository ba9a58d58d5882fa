export const PRIVACY_TOPICS = [
  {
    title: 'What your course provider stores',
    text: 'Your name, e-mail address, courses and certificates, when you signed in, and what you do here: your photo, wishlist, evaluation answers, notification and marketing choices, and which messages you have read.',
  },
  {
    title: 'What this phone stores',
    text: 'Your sign-in, a copy of your courses and messages, your downloads and unsent answers. Signing out removes them. Events that you added to your calendar stay.',
  },
  {
    title: 'Evaluations',
    text: 'Reports do not show who answered. Your answers are stored with your account, so staff can see them if they look up everything held about you.',
  },
  {
    title: 'No tracking',
    text: 'The app has no advertising or analytics. Your calendar is read only to find the events that the app added, and never leaves your phone.',
  },
  {
    title: 'Your rights',
    text: 'Ask your course provider for a copy of your data, or to correct or delete your account.',
  },
];
