.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 40px;
  padding: 0 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font:
    600 0.875rem Inter,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}
.page > .row > .button:not(.primary, .danger, .quiet),
.page-header .button:not(.primary, .danger, .quiet) {
  border-color: var(--divider);
  background: var(--surface);
}
.button:hover {
  border-color: currentColor;
  text-decoration: none;
}
.button:active {
  transform: translateY(1px);
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.primary:hover {
  border-color: transparent;
  background: var(--primary-pressed);
}
.button.danger {
  background: var(--error-container);
  color: var(--error);
}
.button.quiet {
  background: none;
  color: var(--text-secondary);
}
.button.quiet:hover {
  border-color: transparent;
  background: var(--surface-variant);
}
.button.small {
  min-height: 32px;
  padding: 0 10px;
  border-radius: 10px;
  font-size: 0.8125rem;
}
.button:disabled,
[aria-busy] .button {
  opacity: 0.5;
  pointer-events: none;
}

.form {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field > span:first-child,
legend {
  font-weight: 600;
}
.field small {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.field .field-error {
  color: var(--error);
  font-weight: 600;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  align-items: start;
  gap: 14px;
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

input,
select,
textarea {
  width: 100%;
  min-height: 40px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input.amount {
  width: 130px;
  text-align: right;
}
/* The arrow is two gradients, because the content security policy allows no data URL. */
select {
  padding-right: 32px;
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 50%),
    linear-gradient(-45deg, transparent 50%, currentColor 50%);
  background-position:
    right 19px center,
    right 14px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
  appearance: none;
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--text-tertiary);
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
[aria-invalid] {
  border-color: var(--error);
  box-shadow: inset 0 0 0 1px var(--error);
  outline-color: var(--error);
}
input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 18px;
  height: 18px;
  min-height: 0;
  margin: 1px 0;
  accent-color: var(--primary);
  vertical-align: middle;
}
input[type='file'] {
  padding: 16px;
  border-style: dashed;
  background: var(--background);
  color: var(--text-secondary);
  cursor: pointer;
}
::file-selector-button {
  margin-right: 12px;
  padding: 8px 14px;
  border: 0;
  border-radius: 10px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font: inherit;
  font-weight: 600;
}
.choice {
  display: flex;
  gap: 10px;
  cursor: pointer;
}

.search {
  position: relative;
  width: 320px;
  max-width: 100%;
}
.search .icon {
  position: absolute;
  top: 10px;
  left: 12px;
  color: var(--text-tertiary);
}
.search input {
  padding-left: 40px;
  border-radius: 20px;
}

.progress {
  display: none;
  flex-direction: column;
  gap: 6px;
  color: var(--text-secondary);
}
.progress progress {
  width: 100%;
  accent-color: var(--primary);
}
[aria-busy] .progress {
  display: flex;
}

dialog {
  width: 460px;
  padding: 24px;
  border: 1px solid var(--divider);
  border-radius: 24px;
  background: var(--surface);
  color: inherit;
  font-weight: 400;
  text-align: left;
  white-space: normal;
}
dialog::backdrop {
  background: rgb(12 16 32 / 55%);
}
dialog h2 {
  font-size: 1.25rem;
}
