import { callDevServer } from '../../devApi';
import { PanelButton, PanelNote, PanelRow, PanelSection } from '../controls';
import { usePolledData } from '../usePolledData';

function PayoutControls({ payout, onChanged }) {
  const runAction = (action) => callDevServer('POST', `/dev/payouts/${payout.id}/${action}`, {}).then(onChanged);
  const isOpen = ['pending', 'in_transit'].includes(payout.status);
  const wasSent = payout.method && payout.status !== 'failed';
  const description = `${payout.invoiceNumber}, ${payout.kind}: ${payout.status}`.replaceAll('_', ' ');

  return (
    <div role="group" aria-label={description}>
      <PanelNote>{description}</PanelNote>
      <PanelRow>
        {isOpen ? <PanelButton label="Pay" onClick={() => runAction('pay')} /> : null}
        {wasSent ? <PanelButton label="Return: account closed" onClick={() => runAction('return')} /> : null}
      </PanelRow>
    </div>
  );
}

export function PayoutsSection({ account: { carrier } }) {
  const [payouts, refresh] = usePolledData(`/dev/carriers/${carrier.id}/payouts`);
  if (!payouts?.length) return null;

  return (
    <PanelSection title="Bank: latest payouts">
      {payouts.map((payout) => (
        <PayoutControls key={payout.id} payout={payout} onChanged={refresh} />
      ))}
    </PanelSection>
  );
}
