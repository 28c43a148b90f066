import {
  applySuggestions,
  attachSuggestedDocuments,
  clearRateConfirmationValues,
  skipUsedNumbers,
} from '../draftSuggestions';
import {
  addCharge,
  applyChanges,
  buildDraftFields,
  createEmptyValues,
  getAmountCents,
  removeCharge,
} from '../draftValues';
import { calculateFees } from '../money';

const emptyValues = createEmptyValues('2027-01-28');
const typeValues = (changes) => applyChanges(emptyValues, changes);
const createCharge = (kind, amountCents) => ({ kind, amountCents, description: null });
const addCharges = (values, ...charges) =>
  charges.reduce((current, charge) => applyChanges(current, addCharge(current, charge)), values);

describe('charge lines', () => {
  it('makes $2,100 + $250 lumper + $100 detention $2,450.00, with a $2,376.50 advance', () => {
    const values = addCharges(
      typeValues({ amount: '2,100' }),
      createCharge('lumper', 25_000),
      createCharge('detention', 10_000),
    );

    expect(values.charges.map(({ kind }) => kind)).toEqual(['linehaul', 'lumper', 'detention']);
    expect(calculateFees(getAmountCents(values), { advanceRateBps: 9700, feeRateBps: 300 })).toMatchObject({
      amountCents: 245_000,
      advanceCents: 237_650,
    });
  });

  it("subtracts a broker's advance", () => {
    expect(getAmountCents(addCharges(typeValues({ amount: '2100' }), createCharge('broker_advance', 50_000)))).toBe(
      160_000,
    );
  });

  it("has no amount when the broker's advance exceeds the rest", () => {
    expect(
      getAmountCents(addCharges(typeValues({ amount: '100' }), createCharge('broker_advance', 50_000))),
    ).toBeNull();
  });

  it('adds no linehaul to an invoice for extra charges only', () => {
    expect(addCharge(emptyValues, createCharge('detention', 10_000)).charges).toEqual([
      createCharge('detention', 10_000),
    ]);
  });

  it('returns to a plain amount when only the linehaul is left', () => {
    const values = addCharges(typeValues({ amount: '2100' }), createCharge('lumper', 25_000));

    expect(removeCharge(values, 1)).toEqual({ amount: '$2,100.00', charges: [] });
  });
});

it('leaves invalid text out of the request', () => {
  expect(buildDraftFields(typeValues({ amount: '123,00', loadRef: '--', number: ' 1048 ' }))).toMatchObject({
    amountCents: null,
    loadRef: null,
    number: '1048',
  });
});

describe('suggestions', () => {
  const suggestions = { debtorId: 'debtor-1', debtorName: 'Larkhollow', amountCents: 200_000, loadRef: 'LH-58213' };
  const suggest = (values) => applySuggestions(values, suggestions, 'rateConfirmation');

  it('fills empty fields and marks them', () => {
    expect(suggest(emptyValues)).toMatchObject({
      debtor: { id: 'debtor-1' },
      amount: '$2,000.00',
      loadRef: 'LH-58213',
      origins: { debtor: 'rateConfirmation', amount: 'rateConfirmation', loadRef: 'rateConfirmation' },
    });
  });

  it('keeps a typed value', () => {
    expect(suggest(typeValues({ amount: '1800' })).amount).toBe('1800');
  });

  it('keeps a value that came from the server', () => {
    expect(suggest({ ...emptyValues, loadRef: 'LD-1' }).loadRef).toBe('LD-1');
  });

  it('does not refill a field that the user cleared', () => {
    expect(suggest(applyChanges(suggest(emptyValues), { amount: '' })).amount).toBe('');
  });

  it('does not add an amount beside charge lines', () => {
    const values = { ...emptyValues, charges: [createCharge('detention', 10_000)] };

    expect(suggest(values)).toMatchObject({ amount: '', charges: values.charges });
  });

  it('clears only what a removed rate confirmation filled in', () => {
    const values = applyChanges(suggest(emptyValues), { loadRef: 'LD-1' });

    expect(clearRateConfirmationValues(values)).toMatchObject({ debtor: null, amount: '', loadRef: 'LD-1' });
  });

  it('does not attach a document again after the user took it off', () => {
    const documents = [{ id: 'bol-1' }];
    const values = applyChanges(attachSuggestedDocuments(emptyValues, documents), { documentIds: [] });

    expect(attachSuggestedDocuments(values, documents).documentIds).toEqual([]);
  });

  it('counts the suggested number past those of offline drafts', () => {
    expect(skipUsedNumbers('INV-0099-A', ['INV-0100-A', 'INV-0099-A'])).toBe('INV-0101-A');
  });
});
