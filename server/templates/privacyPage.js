import { buildDeletionRequestUrl, PRIVACY_TOPIC_KEYS } from '../../utils/domain/privacy.js';
import { html } from './html.js';
import { renderPage } from './pageLayout.js';

// What a policy must say beyond the app's own summary.
const POLICY_TOPIC_KEYS = [
  'privacy.purpose',
  'privacy.recipients',
  'privacy.retention',
  'privacy.permissions',
];

export function renderPrivacyPage(context) {
  const { provider } = context.config;
  const { t } = context.i18n;
  const deletionRequestUrl = buildDeletionRequestUrl(context.i18n, provider);
  const renderTopic = (topicKey) =>
    html`<h2>${t(`${topicKey}.title`)}</h2>
      <p>${t(`${topicKey}.text`)}</p>`;

  return renderPage(
    context,
    t('privacy.policy'),
    html`<p>${t('privacy.controller', { provider: provider.name, email: provider.email })}</p>
      ${[...PRIVACY_TOPIC_KEYS, ...POLICY_TOPIC_KEYS].map(renderTopic)}
      <section id="delete-account">
        ${renderTopic('privacy.deletion')}
        <a class="button secondary" href="${deletionRequestUrl}">${t('deletionRequest.action')}</a>
      </section>`,
  );
}
