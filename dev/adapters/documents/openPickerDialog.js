import './pickerDialog.css';

import { useState } from 'react';
import { createRoot } from 'react-dom/client';

import { createSample, SAMPLE_LABELS } from './samples';

function PickerDialog({ title, extension, onClose }) {
  const [status, setStatus] = useState({});
  const isPdf = extension === 'pdf';

  function chooseSample(name) {
    setStatus({ isPending: true });
    createSample(name, extension).then(
      (file) => onClose([file]),
      (error) => setStatus({ message: error.message }),
    );
  }

  function chooseFiles({ target }) {
    onClose([...target.files].map((file) => ({ uri: URL.createObjectURL(file), name: file.name })));
  }

  return (
    <div role="dialog" aria-label={title} className="picker-dialog">
      <h2>{title}</h2>
      <p>A phone opens its own here. Take a sample paper, or a file of yours.</p>
      {Object.entries(SAMPLE_LABELS).map(([name, label]) => (
        <button key={name} type="button" disabled={status.isPending} onClick={() => chooseSample(name)}>
          {label}
        </button>
      ))}
      <label>
        {isPdf ? 'A PDF from this computer' : 'Photos from this computer'}
        <input type="file" accept={isPdf ? 'application/pdf' : 'image/*'} multiple={!isPdf} onChange={chooseFiles} />
      </label>
      <button type="button" className="picker-cancel" onClick={() => onClose([])}>
        Cancel
      </button>
      {status.message ? <p role="alert">{status.message}</p> : null}
    </div>
  );
}

/** Covers the phone, as a system picker does. Resolves with `{ uri, name }` per file; none means cancelled. */
export function openPickerDialog({ title, extension }) {
  const container = document.querySelector('.phone').appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise((resolve) => {
    function closeDialog(files) {
      root.unmount();
      container.remove();
      resolve(files);
    }
    root.render(<PickerDialog title={title} extension={extension} onClose={closeDialog} />);
  });
}
