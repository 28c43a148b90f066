import { useEffect, useState } from 'react';

import { navigationRef } from '../../../frontend/src/navigation/navigationRef';
import { requestCode, verifyCode } from '../../../frontend/src/services/authService';
import { startSession } from '../../../frontend/src/stores/sessionStore';
import accounts from '../../accounts.json';
import { callDevServer } from '../../devApi';
import { PanelButton, PanelInput, PanelNote, PanelSection } from '../controls';
import { usePolledData } from '../usePolledData';

const CODE_PATTERN = /\b\d{6}\b/;
const MAILBOX_LENGTH = 3;

const getMailboxPath = (email) => `/dev/mail?to=${encodeURIComponent(email)}`;

/** The real sign-in, with the code read from the dev mailbox. */
async function signIn(email) {
  await requestCode(email);
  const messages = await callDevServer('GET', getMailboxPath(email));
  const code = messages.map(({ subject }) => CODE_PATTERN.exec(subject)?.[0]).find(Boolean);
  await startSession(await verifyCode({ email, code }));
}

/** The address that the app's code entry screen is waiting on, if it is open. */
function getAwaitedEmail() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.params?.email : undefined;
}

function Mailbox() {
  const [email, setEmail] = useState(() => getAwaitedEmail() ?? '');
  useEffect(() => navigationRef.addListener('state', () => setEmail((current) => getAwaitedEmail() ?? current)), []);
  const [messages] = usePolledData(email.includes('@') ? getMailboxPath(email.trim().toLowerCase()) : null);

  return (
    <PanelSection title="Mailbox">
      <PanelNote>To start as a new user, type any address in the app, and read its code here.</PanelNote>
      <PanelInput label="Mail sent to" type="email" value={email} onChange={setEmail} />
      {messages?.slice(0, MAILBOX_LENGTH).map(({ subject }, index) => (
        <strong key={index}>{subject}</strong>
      ))}
    </PanelSection>
  );
}

export function SignInSection({ onSignedIn }) {
  return (
    <>
      <PanelSection title="Test logins">
        {accounts.map(({ email, description }) => (
          <PanelButton
            key={email}
            label={description}
            description={email}
            onClick={() => signIn(email).then(onSignedIn)}
          />
        ))}
      </PanelSection>
      <Mailbox />
    </>
  );
}
