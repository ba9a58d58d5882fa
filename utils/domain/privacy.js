import { BRAND } from '../../brand.js';
import { buildEmailUrl } from './contactUrls.js';

/** Shown on the app's Privacy screen and on the server's privacy page. */
export const PRIVACY_TOPICS = [
  {
    title: 'What your course provider stores',
    text: 'Your name, e-mail address, language, courses, certificates and messages, which e-mails were sent to you and when you signed in. Also what you do in the app: your photo, wishlist, evaluation answers, notification and marketing choices, and which messages you have read.',
  },
  {
    title: 'What your phone stores',
    text: 'Your sign-in, your downloads and unsent answers, and a copy of your courses and messages that the app also updates in the background. Signing out removes them. Events that you added to your calendar stay.',
  },
  {
    title: 'Evaluations',
    text: 'Reports show answers without names. In a group of fewer than five, staff may be able to tell who answered, and the form says so. Your answers are stored with your account, so staff can see them if they look up everything held about you.',
  },
  {
    title: 'No tracking',
    text: 'The app has no advertising or analytics. Your calendar is read only to find the events that the app added, and never leaves your phone.',
  },
  {
    title: 'Your rights',
    text: 'Ask your course provider for a copy of your data, or to correct or delete it.',
  },
];

export const DELETION_TOPIC = {
  title: 'Deleting your account',
  text: 'Your course provider deletes your account when you ask by e-mail. Your courses, certificates and messages go with it, so save the certificates that you need first. Its booking records and backups follow its own rules.',
};

/** Returns the mailto: URL of a request to `provider` to delete the account of `participant`, or of the sender. */
export function buildDeletionRequestUrl(provider, participant) {
  const request = `Please delete my ${BRAND.appName} account and the data that you hold about me.`;
  return buildEmailUrl(provider.email, {
    subject: `Please delete my ${BRAND.appName} account`,
    body: participant ? `${request}\n\nName: ${participant.fullName}\nE-mail: ${participant.email}` : request,
  });
}
