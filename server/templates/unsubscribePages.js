import { html } from './html.js';
import { renderAddressParagraph, renderPage } from './pageLayout.js';

// The action is relative, so the page also works when PUBLIC_URL has a path.
function renderForm({ t }, { action, token, labelKey, buttonClass }) {
  return html`<form method="post" action="${action}?${new URLSearchParams({ token })}">
      <button class="${buttonClass}">${t(labelKey)}</button>
    </form>
    <p class="note">${t('unsubscribePages.note')}</p>`;
}

export function renderUnsubscribeFormPage(context, { email, token }) {
  const { i18n } = context;
  return renderPage(context, i18n.t('unsubscribePages.title'), [
    renderAddressParagraph(i18n, 'unsubscribePages.text', email),
    renderForm(i18n, {
      action: 'unsubscribe',
      token,
      labelKey: 'unsubscribePages.unsubscribe',
      buttonClass: 'button',
    }),
  ]);
}

export function renderUnsubscribedPage(context, { email, token }) {
  const { i18n } = context;
  return renderPage(context, i18n.t('unsubscribePages.unsubscribedTitle'), [
    renderAddressParagraph(i18n, 'unsubscribePages.unsubscribedText', email),
    renderForm(i18n, {
      action: 'resubscribe',
      token,
      labelKey: 'unsubscribePages.resubscribe',
      buttonClass: 'button secondary',
    }),
  ]);
}

export function renderResubscribedPage(context, { email }) {
  const { i18n } = context;
  return renderPage(
    context,
    i18n.t('unsubscribePages.resubscribedTitle'),
    renderAddressParagraph(i18n, 'unsubscribePages.resubscribedText', email),
  );
}

export function renderExpiredUnsubscribePage(context) {
  const { t } = context.i18n;
  return renderPage(context, t('pages.expiredTitle'), html`<p>${t('unsubscribePages.expiredText')}</p>`);
}
