// Posts the form in the background, so that a refusal keeps what was typed without the server
// sending a bank number back.
const form = document.querySelector('form');
const submitButton = form.querySelector('button');
const requestError = document.getElementById('request-error');

function showFieldErrors(fieldErrors) {
  for (const input of form.querySelectorAll('.field input')) {
    const isInvalid = input.name in fieldErrors;
    input.setAttribute('aria-invalid', isInvalid);
    document.getElementById(`${input.name}-error`).hidden = !isInvalid;
  }
  form.querySelector('[aria-invalid="true"]')?.focus();
}

async function submitForm() {
  const response = await fetch(location.pathname, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(new FormData(form))),
  });
  if (response.ok) {
    form.remove();
    document.getElementById('saved').hidden = false;
  } else if (response.status === 422) {
    showFieldErrors((await response.json()).details.fields);
  } else if (response.status === 410) {
    location.reload();
  } else {
    requestError.hidden = false;
  }
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  submitButton.disabled = true;
  requestError.hidden = true;
  try {
    await submitForm();
  } catch {
    requestError.hidden = false;
  } finally {
    submitButton.disabled = false;
  }
});
