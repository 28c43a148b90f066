import { useState } from 'react';

import { callDevServer } from '../../devApi';
import { PanelSection, PanelSelect } from '../controls';

const CREDIT_SOURCE_MODES = ['available', 'slow', 'down'].map((mode) => ({ value: mode, label: mode }));

export function CreditSection() {
  const [creditSourceMode, setCreditSourceMode] = useState('available');

  async function changeCreditSourceMode(mode) {
    await callDevServer('PUT', '/dev/credit-source', { mode });
    setCreditSourceMode(mode);
  }

  return (
    <PanelSection title="Credit checks">
      <PanelSelect
        label="Credit source"
        options={CREDIT_SOURCE_MODES}
        value={creditSourceMode}
        onChange={changeCreditSourceMode}
      />
    </PanelSection>
  );
}
