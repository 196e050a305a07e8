// Small additions to plain HTML forms. Listeners are on the document, because htmx replaces elements.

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
  document.querySelector('nav [aria-current]')?.scrollIntoView({ block: 'nearest', inline: 'center' });
});
