import { createPageContext } from '../i18n.js';
import { renderPrivacyPage } from '../templates/privacyPage.js';

export function createPrivacyRoutes({ config }) {
  return [
    {
      method: 'get',
      path: '/privacy',
      summary: 'Show the privacy policy, which also says how to have an account deleted',
      access: 'public',
      responses: { 200: 'text/html' },
      handle({ request }, response) {
        response.send(renderPrivacyPage(createPageContext(config, request)));
      },
    },
  ];
}
