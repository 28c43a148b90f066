import { cleanLoadRef, getMissingType, listSuggestedLoads, mergeLoadChoices } from '../loadChoices';

const createLoad = (loadRef, hasBol = true) => ({ loadRef, hasBol, hasRateConfirmation: true });
const listRefs = (loads) => loads.map(({ loadRef }) => loadRef);

it.each([
  ['  LD \n 48213 ', 'LD 48213'],
  ['--', null],
  [undefined, null],
  ['9'.repeat(70), '9'.repeat(64)],
])('cleanLoadRef turns %j into %j', (text, expected) => {
  expect(cleanLoadRef(text)).toBe(expected);
});

it('counts a queued BOL as the paper that its load lacked', () => {
  const loads = mergeLoadChoices(
    [createLoad('LD-1', false)],
    [{ loadRef: 'ld 1', type: 'bol', uploadState: 'queued' }],
  );

  expect(loads.map(getMissingType)).toEqual([null]);
});

it('offers a load that only the phone knows, before the others', () => {
  const loads = mergeLoadChoices([createLoad('LD-1')], [{ loadRef: 'LD-2', type: 'receipt', uploadState: 'queued' }]);

  expect(listRefs(loads)).toEqual(['LD-2', 'LD-1']);
});

it('suggests a load that lacks its BOL before newer ones', () => {
  const loads = [createLoad('LD-3'), createLoad('LD-2'), createLoad('LD-1', false)];

  expect(listRefs(listSuggestedLoads(loads, null))).toEqual(['LD-1', 'LD-3']);
});

it('always shows the selected load', () => {
  expect(listRefs(listSuggestedLoads([createLoad('LD-1')], 'NEW-9'))).toEqual(['NEW-9', 'LD-1']);
});
