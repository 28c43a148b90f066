import { useState } from 'react';

import { callDevServer } from '../../devApi';
import { PanelButton, PanelNote, PanelRow, PanelSection, PanelSelect } from '../controls';
import { usePolledData } from '../usePolledData';

const NEXT_STEP_LABELS = {
  submitted: 'Start review',
  in_review: 'Approve',
  approved: 'Mark payout paid',
  funded: 'Broker pays',
};

function InvoiceControls({ invoice, onChanged }) {
  const runAction = (action) => callDevServer('POST', `/dev/invoices/${invoice.id}/${action}`).then(onChanged);
  const canReject = ['submitted', 'in_review'].includes(invoice.status);

  return (
    <div role="group" aria-label={invoice.number}>
      <PanelNote>
        {invoice.number}, {invoice.debtorName}: {invoice.status.replace('_', ' ')}
      </PanelNote>
      <PanelRow>
        <PanelButton label={NEXT_STEP_LABELS[invoice.status]} onClick={() => runAction('advance')} />
        {canReject ? <PanelButton label="Reject" onClick={() => runAction('reject')} /> : null}
      </PanelRow>
    </div>
  );
}

function BrokerControls() {
  const [debtors, refresh] = usePolledData('/dev/debtors/unapproved');
  const [selectedId, setSelectedId] = useState(null);
  if (!debtors?.length) return null;

  const debtorId = (debtors.find(({ id }) => id === selectedId) ?? debtors[0]).id;
  return (
    <PanelSection title="Staff: brokers">
      <PanelSelect
        label="Not approved"
        options={debtors.map(({ id, name }) => ({ value: id, label: name }))}
        value={debtorId}
        onChange={setSelectedId}
      />
      <PanelRow>
        <PanelButton
          label="Approve broker"
          onClick={() => callDevServer('POST', `/dev/debtors/${debtorId}/approve`).then(refresh)}
        />
      </PanelRow>
    </PanelSection>
  );
}

export function InvoicesSection({ account: { carrier } }) {
  const [invoices, refresh] = usePolledData(`/dev/invoices?carrierId=${carrier.id}`);

  return (
    <>
      <PanelSection title="Staff: invoices">
        {invoices?.length === 0 ? (
          <PanelNote>Submit an invoice in the app, then review and pay it here.</PanelNote>
        ) : null}
        {invoices?.map((invoice) => (
          <InvoiceControls key={invoice.id} invoice={invoice} onChanged={refresh} />
        ))}
      </PanelSection>
      <BrokerControls />
    </>
  );
}
