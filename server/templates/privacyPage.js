import { BRAND } from '../../brand.js';
import { buildDeletionRequestUrl, DELETION_TOPIC, PRIVACY_TOPICS } from '../../utils/domain/privacy.js';
import { html } from './html.js';
import { renderPage } from './pageLayout.js';

// What a policy must say beyond the app's own summary.
const POLICY_TOPICS = [
  {
    title: 'Why it is stored',
    text: 'To run the courses that you have booked: to sign you in, show your schedule and documents, tell you about changes and collect your evaluations. You get marketing only after you switch it on, and you can switch it off at any time under Profile.',
  },
  {
    title: 'Who receives it',
    text: 'Your course provider’s staff, and the services that host its server and deliver its e-mail and notifications. The app sends your data to nobody else.',
  },
  {
    title: 'How long it is kept',
    text: 'Until your account is deleted. You can remove your photo and wishlist yourself at any time. The record of an e-mail is kept for 30 days, and its unsubscribe link for a year. Counts of failed sign-ins, kept under a coded form of your e-mail or network address, expire within an hour.',
  },
  {
    title: 'Permissions',
    text: 'The app asks for notifications when you switch them on, for your calendar when you add a course, and for the camera when you take a profile photo. It works without any of them.',
  },
];

const renderTopic = ({ title, text }) =>
  html`<h2>${title}</h2>
    <p>${text}</p>`;

export function renderPrivacyPage(config) {
  const { provider } = config;
  return renderPage(
    config,
    'Privacy policy',
    html`<p>
        ${provider.name} runs ${BRAND.appName} for the people who take its courses, and is responsible for
        their data. Write to ${provider.email} with any question about it.
      </p>
      ${[...PRIVACY_TOPICS, ...POLICY_TOPICS].map(renderTopic)}
      <section id="delete-account">
        ${renderTopic(DELETION_TOPIC)}
        <a class="button secondary" href="${buildDeletionRequestUrl(provider)}">Ask to delete my account</a>
      </section>`,
  );
}
