import { calculateFees } from '../utils/money';

/** An owner's `InvoiceDetail` for $2,000.00, dated the day of `createAccount`. */
export function createInvoice(overrides = {}) {
  const fees = calculateFees(200_000, { advanceRateBps: 9700, feeRateBps: 300 });

  return {
    id: 'invoice-1',
    status: 'submitted',
    version: 1,
    debtorId: 'debtor-1',
    debtorName: 'Larkhollow Logistics',
    debtor: { id: 'debtor-1', name: 'Larkhollow Logistics', approved: true, creditGrade: 'B', avgDaysToPay: 32 },
    number: 'INV-1048',
    loadRef: 'LH-58213',
    invoiceDate: '2027-01-28',
    lastSubmitDate: '2027-04-28',
    amountCents: fees.amountCents,
    advanceCents: fees.advanceCents,
    fees,
    shortfallCents: 0,
    billingState: null,
    rejectReason: null,
    rejectDocumentId: null,
    fundedAt: null,
    isReadyToSubmit: false,
    hasPacket: false,
    charges: [],
    documents: [],
    documentIds: [],
    missingDocumentTypes: [],
    blockers: [],
    payouts: [],
    timeline: [{ kind: 'created', at: '2027-01-28T15:00:00Z' }],
    ...overrides,
  };
}
