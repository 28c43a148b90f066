import { useState } from 'react';

import { setCameraDenied, useCameraStore } from '../../adapters/documents/cameraStore';
import { callDevServer } from '../../devApi';
import { PanelButton, PanelRow, PanelSection, PanelSelect, PanelToggle, usePolledData } from '../controls';

const CREDIT_SOURCE_MODES = ['available', 'slow', 'down'].map((mode) => ({ value: mode, label: mode }));

export function DocumentsSection() {
  const isCameraDenied = useCameraStore((state) => state.isDenied);
  const [creditSourceMode, setCreditSourceMode] = useState('available');
  const [unapprovedDebtors, refreshDebtors] = usePolledData('/dev/debtors/unapproved');

  async function changeCreditSourceMode(mode) {
    await callDevServer('PUT', '/dev/credit-source', { mode });
    setCreditSourceMode(mode);
  }

  async function approveDebtor(debtorId) {
    await callDevServer('POST', `/dev/debtors/${debtorId}/approve`);
    await refreshDebtors();
  }

  return (
    <>
      <PanelSection title="Staff: brokers">
        {unapprovedDebtors?.map(({ id, name }) => (
          <PanelRow key={id}>
            {name}
            <PanelButton label="Approve broker" onClick={() => approveDebtor(id)} />
          </PanelRow>
        ))}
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
