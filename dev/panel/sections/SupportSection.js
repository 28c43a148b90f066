import { useState } from 'react';

import { callDevServer } from '../../devApi';
import { PanelButton, PanelInput, PanelSection } from '../controls';

export function SupportSection({ account }) {
  const [body, setBody] = useState('Thanks. I’m looking into it now.');

  return (
    <PanelSection title="Support">
      <PanelInput label="Reply" value={body} onChange={setBody} />
      <PanelButton
        label="Reply as staff"
        onClick={() => callDevServer('POST', '/dev/support/reply', { userId: account.user.id, body })}
      />
    </PanelSection>
  );
}
