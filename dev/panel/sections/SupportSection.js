import { useState } from 'react';

import { callDevServer } from '../../devApi';
import { apiUrl } from '../../settings';
import { PanelButton, PanelInput, PanelNote, PanelRow, PanelSection, usePolledData } from '../controls';

/** What the demo staff user needs for the console's real sign-in. */
export function StaffLoginSection() {
  const [codes] = usePolledData('/dev/staff/codes');

  return (
    <PanelSection title="Back office">
      <PanelButton
        label="Open the staff console"
        description={codes?.email}
        onClick={() => window.open(`${apiUrl}/staff`)}
      />
      <PanelRow>
        E-mail code{' '}
        {codes?.emailCode ? <strong>{codes.emailCode}</strong> : <PanelNote>Shown once you ask for it</PanelNote>}
      </PanelRow>
      <PanelRow>
        Authenticator code <strong>{codes?.totpCode}</strong>
      </PanelRow>
    </PanelSection>
  );
}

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
