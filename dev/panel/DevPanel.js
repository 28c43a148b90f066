import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSessionStore } from '../../frontend/src/stores/sessionStore';
import { PanelNote } from './controls';
import { CarrierSection } from './sections/CarrierSection';
import { CreditSection } from './sections/CreditSection';
import { FuelCardSection } from './sections/FuelCardSection';
import { FuelSection } from './sections/FuelSection';
import { InvoicesSection } from './sections/InvoicesSection';
import { PayoutsSection } from './sections/PayoutsSection';
import { PhoneSection } from './sections/PhoneSection';
import { SignInSection } from './sections/SignInSection';
import { StaffLoginSection } from './sections/StaffLoginSection';
import { SupportSection } from './sections/SupportSection';
import { usePolledData } from './usePolledData';

/** Matches the breakpoint in preview.css. */
const MIN_SIDE_BY_SIDE_WIDTH = 840;

function Sections({ onSignedIn }) {
  const token = useSessionStore((state) => state.session?.token);
  const [account] = usePolledData(token ? '/me' : null, token);

  return (
    <>
      <SignInSection onSignedIn={onSignedIn} />
      {account?.carrier ? (
        <>
          <CarrierSection account={account} />
          <InvoicesSection account={account} />
          <PayoutsSection account={account} />
          <FuelCardSection account={account} />
          <SupportSection account={account} />
        </>
      ) : null}
      <StaffLoginSection />
      <PhoneSection />
      <CreditSection />
      <FuelSection />
    </>
  );
}

/** Plays the parts that are outside the app: the mailbox, the staff, the pump and the phone itself. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <>
      <button type="button" className="panel-handle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Dev panel
      </button>
      {isOpen || isSideBySide ? (
        <aside className="panel" aria-label="Dev panel">
          <h2>Dev panel</h2>
          <PanelNote>Not part of the app. It plays the mailbox, the staff and the phone.</PanelNote>
          <Sections onSignedIn={() => setIsOpen(false)} />
        </aside>
      ) : null}
    </>
  );
}
