import { buildEmailUrl } from './contactUrls.js';

/** Shown on the app's Privacy screen and on the server's privacy page. Each has a `title` and a `text`. */
export const PRIVACY_TOPIC_KEYS = [
  'privacy.providerData',
  'privacy.phoneData',
  'privacy.evaluations',
  'privacy.tracking',
  'privacy.rights',
];

/** Returns the mailto: URL of a request to `provider` to delete the account of `participant`, or of the sender. */
export function buildDeletionRequestUrl({ t }, provider, participant) {
  const sender =
    participant && t('deletionRequest.sender', { name: participant.fullName, email: participant.email });
  return buildEmailUrl(provider.email, {
    subject: t('deletionRequest.subject'),
    body: [t('deletionRequest.body'), sender].filter(Boolean).join('\n\n'),
  });
}
