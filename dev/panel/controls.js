// The dev panel's controls. They are plain DOM, so that nobody takes them for the app.
import { useState } from 'react';

export function PanelSection({ title, children }) {
  return (
    <section aria-label={title}>
      <h3>{title}</h3>
      {children}
    </section>
  );
}

export function PanelRow({ children }) {
  return <div className="panel-row">{children}</div>;
}

export function PanelNote({ children }) {
  return <span className="panel-note">{children}</span>;
}

/** Runs an async `onClick`, and shows its error or the string that it resolves to. */
export function PanelButton({ label, description, onClick }) {
  const [outcome, setOutcome] = useState({});

  async function handleClick() {
    setOutcome({ isPending: true });
    try {
      const result = await onClick();
      setOutcome({ message: typeof result === 'string' ? result : undefined });
    } catch (error) {
      setOutcome({ message: error.message, isError: true });
    }
  }

  return (
    <>
      <button type="button" disabled={outcome.isPending} onClick={handleClick}>
        {label}
        {description ? <PanelNote>{description}</PanelNote> : null}
      </button>
      {outcome.message ? (
        <span role="status" className={outcome.isError ? 'panel-note panel-error' : 'panel-note'}>
          {outcome.message}
        </span>
      ) : null}
    </>
  );
}

export function PanelToggle({ label, checked, onChange }) {
  return (
    <label className="panel-row">
      {label}
      <input type="checkbox" checked={checked} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

/** @param {{ value: string, label: string }[]} props.options */
export function PanelSelect({ label, options, value, onChange }) {
  return (
    <label className="panel-row">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}

export function PanelInput({ label, value, onChange, ...props }) {
  return (
    <label className="panel-row">
      {label}
      <input value={value} onChange={(event) => onChange(event.target.value)} {...props} />
    </label>
  );
}
