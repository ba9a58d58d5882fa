// This module runs in the browser.

const POLL_INTERVAL_MS = 1000;

function askConfirmation(form, submitter) {
  const dialog = document.querySelector('dialog');
  const confirmButton = dialog.querySelector('[value=confirm]');
  dialog.querySelector('p').textContent = submitter.dataset.confirmation;
  confirmButton.textContent = submitter.textContent;
  confirmButton.onclick = () => form.requestSubmit(submitter);
  dialog.showModal();
}

document.addEventListener('submit', (event) => {
  const { target: form, submitter } = event;
  if (form.method !== 'post') return;
  if (form.querySelector('[aria-busy=true]')) {
    event.preventDefault();
  } else if (submitter?.dataset.confirmation && !document.querySelector('dialog').open) {
    event.preventDefault();
    askConfirmation(form, submitter);
  } else {
    submitter?.setAttribute('aria-busy', 'true');
  }
});

// Back can restore a page whose form was being submitted, and Stop leaves one.
function clearBusyButtons() {
  for (const button of document.querySelectorAll('[aria-busy]')) button.removeAttribute('aria-busy');
}
window.addEventListener('pageshow', clearBusyButtons);
window.navigation?.addEventListener('navigateerror', clearBusyButtons);

for (const input of document.querySelectorAll('[type=file]')) {
  input.addEventListener('change', () => {
    const { maxCount, maxBytes, limitText } = input.dataset;
    const byteCount = [...input.files].reduce((sum, { size }) => sum + size, 0);
    input.setCustomValidity(
      input.files.length > Number(maxCount) || byteCount > Number(maxBytes) ? limitText : '',
    );
  });
}

for (const button of document.querySelectorAll('[data-back]')) {
  button.hidden = history.length < 2;
  button.addEventListener('click', () => history.back());
}

for (const template of document.querySelectorAll('[data-options]')) {
  const fillOptions = ({ target: select }) => {
    if (!select.matches('select') || select.length === template.content.childElementCount) return;
    const { value } = select;
    select.replaceChildren(template.content.cloneNode(true));
    select.value = value;
  };
  for (const eventName of ['pointerdown', 'focusin']) {
    template.closest('form').addEventListener(eventName, fillOptions);
  }
}

async function pollProgress(element) {
  // A failed request is repeated, since a server may be restarting.
  const response = await fetch(location.href).catch(() => null);
  if (response && response.status < 500) {
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const update = page.querySelector('[data-progress]');
    if (!update) return location.reload();
    if (update.innerHTML !== element.innerHTML) element.replaceChildren(...update.childNodes);
  }
  setTimeout(pollProgress, POLL_INTERVAL_MS, element);
}

for (const element of document.querySelectorAll('[data-progress]')) {
  setTimeout(pollProgress, POLL_INTERVAL_MS, element);
}
