// Small additions to plain HTML. Listeners are on the document, because htmx replaces elements.

function updateSelection(form) {
  const checkboxes = [...form.querySelectorAll('[data-selectable]')];
  const selectedCount = checkboxes.filter(checkbox => checkbox.checked).length;
  const selectAll = form.querySelector('[data-select-all]');
  selectAll.checked = selectedCount === checkboxes.length;
  selectAll.indeterminate = selectedCount > 0 && !selectAll.checked;
}

document.addEventListener('change', ({ target }) => {
  if (target.matches('[data-select-all]')) {
    for (const checkbox of target.form.querySelectorAll('[data-selectable]')) {
      checkbox.checked = target.checked;
    }
  }
  if (target.matches('[data-select-all], [data-selectable]')) {
    updateSelection(target.form);
  }
});

// Refuses an oversized file before it is sent. The server checks again.
document.addEventListener('change', ({ target }) => {
  if (target.matches('[data-max-bytes]')) {
    const isTooLarge = target.files[0]?.size > Number(target.dataset.maxBytes);
    target.setCustomValidity(isTooLarge ? target.dataset.tooLargeMessage : '');
    target.reportValidity();
  }
});

document.addEventListener('htmx:beforeSwap', ({ detail }) => {
  // The record or the membership is gone, or the request was redirected to the sign-in page.
  if (detail.xhr.status === 404 || new URL(detail.xhr.responseURL).pathname !== location.pathname) {
    detail.shouldSwap = false;
    location.reload();
  }
});

// A failed filter request becomes a navigation, which shows the error instead of stale results.
for (const eventName of ['htmx:sendError', 'htmx:responseError']) {
  document.addEventListener(eventName, ({ target }) => target.closest('form[role=search]')?.submit());
}

document.addEventListener('click', ({ target }) => {
  const dialogId = target.closest('[data-opens-dialog]')?.dataset.opensDialog;
  if (dialogId) {
    document.getElementById(dialogId).showModal();
  }
  if (target.closest('[data-closes-dialog]')) {
    target.closest('dialog').close();
  }
});

// A second click while the first request is in flight would post a comment or an upload twice.
document.addEventListener('submit', event => {
  const form = event.target;
  if (form.method !== 'post') {
    return;
  }
  if (form.ariaBusy) {
    event.preventDefault();
  }
  form.ariaBusy = 'true';
});

window.addEventListener('pageshow', () => {
  for (const form of document.forms) {
    form.ariaBusy = null;
  }
});
