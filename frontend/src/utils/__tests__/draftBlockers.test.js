import { listBlockers } from '../draftBlockers';
import { createEmptyValues } from '../draftValues';

const TODAY = '2027-01-12';
const readyValues = {
  ...createEmptyValues(TODAY),
  debtor: { id: 'debtor-1', approved: true },
  amount: '2000',
  number: '1048',
  loadRef: 'LD-48213',
};
const readyDocuments = ['rate_confirmation', 'bol'].map((type) => ({ type, uploadState: 'done' }));

function listCodes({ values, documents = readyDocuments, ...rest }) {
  const draft = { values: { ...readyValues, ...values }, documents, carrierStatus: 'verified', today: TODAY, ...rest };
  return listBlockers(draft).map(({ code }) => code);
}

it('lists every reason at once, in the order of the form', () => {
  expect(listCodes({ values: createEmptyValues(TODAY), documents: [], carrierStatus: 'pending' })).toEqual([
    'carrier_pending',
    'debtor_required',
    'amount_required',
    'number_required',
    'load_ref_required',
    'rate_confirmation_required',
    'bol_required',
  ]);
});

it.each([
  [{ amount: '50' }, []],
  [{ amount: '100,000' }, []],
  [{ amount: '49.99' }, ['amount_too_low']],
  [{ amount: '100,000.01' }, ['amount_too_high']],
  [{ amount: '123,00' }, ['amount_invalid']],
  [{ invoiceDate: '2026-10-14' }, []],
  [{ invoiceDate: '2026-10-13' }, ['date_too_old']],
  [{ invoiceDate: '2027-01-13' }, ['date_in_future']],
  [{ debtor: { id: 'debtor-2', approved: false } }, ['debtor_not_approved']],
])('with %j finds %j', (values, expected) => {
  expect(listCodes({ values })).toEqual(expected);
});

it('waits for a paper that is still uploading', () => {
  expect(listCodes({ documents: [readyDocuments[0], { type: 'bol', uploadState: 'queued' }] })).toEqual([
    'upload_pending',
  ]);
});

describe("the server's blockers", () => {
  const invoice = {
    ...readyValues,
    debtorId: 'debtor-1',
    amountCents: 200_000,
    blockers: [{ code: 'number_taken' }, { code: 'duplicate_load' }],
  };

  it('remain while their values are the same', () => {
    expect(listCodes({ invoice, values: { loadRef: 'ld 48213' } })).toEqual(['number_taken', 'duplicate_load']);
  });

  it('include one that the phone cannot see, while nothing has changed', () => {
    expect(listCodes({ invoice: { ...invoice, blockers: [{ code: 'debtor_not_approved' }] } })).toEqual([
      'debtor_not_approved',
    ]);
  });

  it('go as soon as their value is changed', () => {
    expect(listCodes({ invoice, values: { number: '1049' } })).toEqual(['duplicate_load']);
  });
});
