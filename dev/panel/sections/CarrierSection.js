import { callDevServer } from '../../devApi';
import { PanelButton, PanelNote, PanelRow, PanelSection } from '../controls';

export function CarrierSection({ account: { carrier } }) {
  const runAction = (action) => callDevServer('POST', `/dev/carriers/${carrier.id}/${action}`);

  return (
    <PanelSection title="Staff: carrier">
      <PanelNote>
        {carrier.legalName} is {carrier.status}.
      </PanelNote>
      <PanelRow>
        <PanelButton label="Verify carrier and bank" onClick={() => runAction('verify')} />
        <PanelButton label="Suspend" onClick={() => runAction('suspend')} />
      </PanelRow>
    </PanelSection>
  );
}
