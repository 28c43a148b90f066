import {
  filterDocumentGroups,
  listAttachableDocuments,
  mergeDocumentGroups,
  parseDocumentSearch,
} from '../documentGroups';

const createGroup = (loadRef, ...documents) => ({ loadRef, documents });
const listIds = (groups) => groups.map((group) => group.documents.map(({ id }) => id));

describe('mergeDocumentGroups', () => {
  it('puts an upload first in its load, however the reference is spelled', () => {
    const serverGroups = [
      createGroup('CW-1', { id: 'a' }),
      { ...createGroup('LD-48213', { id: 'b' }), origin: 'Omaha' },
    ];

    const groups = mergeDocumentGroups(serverGroups, [{ id: 'c', loadRef: 'ld 48213' }]);

    expect(listIds(groups)).toEqual([['c', 'b'], ['a']]);
    expect(groups[0]).toMatchObject({ loadRef: 'LD-48213', origin: 'Omaha' });
  });

  it('lists once a document that both the phone and the server have', () => {
    const upload = { id: 'a', loadRef: 'CW-1', uploadState: 'queued' };

    const groups = mergeDocumentGroups([createGroup('CW-1', { id: 'a', uploadState: 'done' })], [upload]);

    expect(groups.map((group) => group.documents)).toEqual([[upload]]);
  });

  it('joins documents with no load only when they are neighbours', () => {
    const serverGroups = [
      createGroup(null, { id: 'a' }),
      createGroup(null, { id: 'b' }),
      createGroup('CW-1', { id: 'c' }),
      createGroup(null, { id: 'd' }),
    ];

    expect(listIds(mergeDocumentGroups(serverGroups, []))).toEqual([['a', 'b'], ['c'], ['d']]);
  });
});

it.each([
  [' ', {}],
  ['BOL', { type: 'bol' }],
  ['bill of', { type: 'bol' }],
  ['bo', { q: 'bo' }],
  ['Larkhollow', { q: 'larkhollow' }],
])('parseDocumentSearch reads "%s" as %j', (text, expected) => {
  const getTypeNames = (type) => (type === 'bol' ? ['Bill of lading', 'BOL'] : [type]);

  expect(parseDocumentSearch(text, getTypeNames)).toEqual(expected);
});

it('filterDocumentGroups matches a broker', () => {
  const groups = [
    { ...createGroup('CW-1', { id: 'a' }), debtorName: 'Copperwick Freight' },
    createGroup('LH-2', { id: 'b' }),
  ];

  expect(listIds(filterDocumentGroups(groups, { q: 'copperwick' }))).toEqual([['a']]);
});

it('listAttachableDocuments offers the load’s own first, attached ones last and refused ones never', () => {
  const createBol = (id, fields) => ({ id, type: 'bol', isAttached: false, ...fields });
  const groups = mergeDocumentGroups(
    [
      createGroup(
        'CW-1',
        createBol('attached', { isAttached: true }),
        createBol('free'),
        createBol('refused', { refusalCode: 'file_empty' }),
      ),
      createGroup('LH-2', createBol('own'), { id: 'receipt', type: 'receipt' }),
    ],
    [],
  );

  const choices = listAttachableDocuments(groups, { type: 'bol', loadRef: 'lh 2' });

  expect(choices.map(({ document }) => document.id)).toEqual(['own', 'free', 'attached']);
});
