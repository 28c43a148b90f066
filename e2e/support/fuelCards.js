/** A new carrier with an issued card: `{ email, driverEmail, carrierId, cardId }`. */
export async function createCarrierWithCard(api, { isForDriver, ...carrierOptions } = {}) {
  const carrier = await api.createCarrier(carrierOptions);
  const card = await api.post('/dev/fixtures/fuel-card', { carrierId: carrier.carrierId, isForDriver });
  return { ...carrier, cardId: card.id };
}

/**
 * Uses the stand-in pump, whose diesel costs $3.299 against a posted $3.739, and returns the webhook's decision.
 *
 * @param {{ action?: 'diesel' | 'hold' | 'store_items' | 'refund', gallons?: number }} [request]
 */
export function runPump(api, cardId, request = {}) {
  return api.post(`/dev/fuel-cards/${cardId}/pump`, request);
}
