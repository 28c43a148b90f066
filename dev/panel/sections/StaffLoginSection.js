import { apiUrl } from '../../settings';
import { PanelButton, PanelNote, PanelRow, PanelSection } from '../controls';
import { usePolledData } from '../usePolledData';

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
