import { useState } from 'react';

import { setCameraDenied, useCameraStore } from '../../adapters/documents/cameraStore';
import { callDevServer } from '../../devApi';
import { PanelSection, PanelSelect, PanelToggle } from '../controls';

const CREDIT_SOURCE_MODES = ['available', 'slow', 'down'].map((mode) => ({ value: mode, label: mode }));

export function DocumentsSection() {
  const isCameraDenied = useCameraStore((state) => state.isDenied);
  const [creditSourceMode, setCreditSourceMode] = useState('available');

  async function changeCreditSourceMode(mode) {
    await callDevServer('PUT', '/dev/credit-source', { mode });
    setCreditSourceMode(mode);
  }

  return (
    <>
      <PanelSection title="Credit checks">
        <PanelSelect
          label="Credit source"
          options={CREDIT_SOURCE_MODES}
          value={creditSourceMode}
          onChange={changeCreditSourceMode}
        />
      </PanelSection>
      <PanelSection title="Camera">
        <PanelToggle label="Permission denied" checked={isCameraDenied} onChange={setCameraDenied} />
      </PanelSection>
    </>
  );
}
