const clamp = (cents, maxCents) => Math.min(Math.max(cents, 0), maxCents);

/**
 * The server's rule, repeated for the preview: charges first, then the fuel balance if chosen, stopping at zero.
 *
 * @param {{ chargesCents: number, fuelCents: number }} balances
 */
export function calculateDeductions(advanceCents, balances, paysFuelBalance) {
  const chargesCents = clamp(balances.chargesCents, advanceCents);
  const fuelCents = paysFuelBalance ? clamp(balances.fuelCents, advanceCents - chargesCents) : 0;

  return { chargesCents, fuelCents, payoutCents: advanceCents - chargesCents - fuelCents };
}
