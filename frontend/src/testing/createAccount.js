/** A `GET /me` response on Thursday 2027-01-28 at 10:48 in Chicago. */
export function createAccount({ role = 'owner', status = 'verified', company } = {}) {
  const ownerCompany = {
    mcNumber: '9127740',
    dotNumber: '9408815',
    einLast4: '6203',
    addressLine: '12 Depot Road, Omaha, NE 68102',
    phone: '4025550142',
    advanceRateBps: 9700,
    feeRateBps: 300,
    bankAccount: { last4: '4417', accountType: 'checking', status: 'verified' },
    ...company,
  };

  return {
    user: {
      id: 'user-1',
      email: 'robin@carrier.example',
      name: 'Robin Vale',
      role,
      language: 'en',
      mutedNotifications: [],
    },
    carrier: {
      id: 'carrier-1',
      legalName: 'Vale Freight LLC',
      status,
      timeZone: 'America/Chicago',
      ownerName: 'Robin Vale',
      company: role === 'owner' ? ownerCompany : null,
    },
    cutoff: { closesAt: '2027-01-28T20:00:00Z', paymentDate: '2027-01-28', isToday: true },
    today: '2027-01-28',
    serverTime: '2027-01-28T16:48:00Z',
  };
}
