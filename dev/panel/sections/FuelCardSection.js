import { useState } from 'react';

import { formatCents } from '../../../frontend/src/utils/money';
import { callDevServer } from '../../devApi';
import { PanelButton, PanelInput, PanelNote, PanelRow, PanelSection, PanelSelect } from '../controls';
import { usePolledData } from '../usePolledData';

function describeOutcome({ approved, approvedCents, totalCents, declineReason }) {
  if (!approved) return `Declined: ${declineReason}`;
  return totalCents === undefined ? `Holding ${formatCents(approvedCents)}` : `Posted ${formatCents(totalCents)}`;
}

function PumpControls({ cardId }) {
  const [gallons, setGallons] = useState('100');
  const runAction = async (action) =>
    describeOutcome(
      await callDevServer('POST', `/dev/fuel-cards/${cardId}/pump`, { action, gallons: Number(gallons) }),
    );

  return (
    <>
      <PanelInput label="Gallons" type="number" min={1} max={400} value={gallons} onChange={setGallons} />
      <PanelRow>
        <PanelButton label="Buy diesel" onClick={() => runAction('diesel')} />
        <PanelButton label="Hold only" onClick={() => runAction('hold')} />
        <PanelButton label="Buy store items" onClick={() => runAction('store_items')} />
        <PanelButton label="Refund" onClick={() => runAction('refund')} />
      </PanelRow>
      <PanelNote>Diesel is $3.299 with the card and $3.739 posted. The pump calls the signed webhook.</PanelNote>
    </>
  );
}

export function FuelCardSection({ account: { carrier } }) {
  const [allCards, refresh] = usePolledData('/dev/fuel-cards');
  const [cardId, setCardId] = useState(null);
  const cards = allCards?.filter(({ carrierId }) => carrierId === carrier.id) ?? [];
  const card = cards.find(({ id }) => id === cardId) ?? cards[0];
  const options = cards.map(({ id, last4, status }) => ({ value: id, label: `${last4 ?? 'New card'} (${status})` }));

  return (
    <PanelSection title="Fuel pump">
      {card ? (
        <PanelSelect label="Card" options={options} value={card.id} onChange={setCardId} />
      ) : (
        <PanelNote>Request a card in the app first.</PanelNote>
      )}
      {card?.status === 'requested' ? (
        <PanelButton
          label="Issue this card"
          onClick={() => callDevServer('POST', `/dev/fuel-cards/${card.id}/issue`).then(refresh)}
        />
      ) : null}
      {card?.last4 ? <PumpControls cardId={card.id} /> : null}
    </PanelSection>
  );
}
