/** An active card of `GET /fuel/cards`. */
export function createFuelCard(overrides) {
  return {
    id: 'card-1',
    carrierId: 'carrier-1',
    last4: '7302',
    status: 'active',
    isLost: false,
    assignedUserId: 'user-1',
    assignedUserName: 'Robin Vale',
    truckUnit: '101',
    dailyLimitCents: 150_000,
    allowedProducts: ['diesel', 'def'],
    spentTodayCents: 21_114,
    dailyRemainingCents: 128_886,
    availableCents: 128_886,
    monthSavingsCents: 66_560,
    monthDieselMilligallons: 2_080_000,
    ...overrides,
  };
}

/** A `GET /fuel/cards` response for an owner. */
export function createFuelCardOverview(cards, overrides) {
  return {
    cards,
    monthSavingsCents: 66_560,
    account: { creditLimitCents: 500_000, balanceCents: 94_592, heldCents: 0, availableCents: 405_408 },
    assignees: [{ id: 'user-1', name: 'Robin Vale' }],
    ...overrides,
  };
}
