// Opens dialogs, checks file sizes and prevents a second submission of a form.

document.addEventListener('click', (event) => {
  const opener = event.target.closest('[data-opens]');
  if (opener) document.getElementById(opener.dataset.opens).showModal();
  event.target.closest('[data-closes]')?.closest('dialog').close();
});

document.addEventListener('change', ({ target }) => {
  const { maxMegabytes } = target.dataset;
  if (!maxMegabytes) return;
  const isTooLarge = target.files[0]?.size > maxMegabytes * 1024 * 1024;
  target.setCustomValidity(isTooLarge ? `The file is over the limit of ${maxMegabytes} MB.` : '');
});

document.addEventListener('submit', (event) => {
  const form = event.target;
  // A download leaves the page in place, so its form stays usable.
  if (form.method !== 'post' || 'download' in form.dataset) return;
  if (form.hasAttribute('aria-busy')) event.preventDefault();
  form.setAttribute('aria-busy', 'true');
});

// The back button can restore a page as it was during submission.
window.addEventListener('pageshow', () => {
  for (const form of document.querySelectorAll('form[aria-busy]')) {
    form.removeAttribute('aria-busy');
  }
});

document.querySelector('dialog[data-rejected]')?.showModal();
document.querySelector('[aria-invalid]')?.focus();
