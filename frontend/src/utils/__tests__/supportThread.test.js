import { buildThreadRows, findFirstUnreadId } from '../supportThread';

const toDate = (timestamp) => timestamp.slice(0, 10);
const createMessage = (id, at = '2027-01-12T16:00:00Z', overrides = {}) => ({ id, at, ...overrides });

it('puts unsent messages after sent ones, in the order they were written', () => {
  const unsentMessages = [createMessage('second'), createMessage('third')];

  const rows = buildThreadRows({ messages: [createMessage('first')], unsentMessages, toDate });

  expect(rows.map(({ id }) => id)).toEqual(['third', 'second', 'first']);
});

it('shows a message once when the server has it but its response was lost', () => {
  const rows = buildThreadRows({ messages: [createMessage('a')], unsentMessages: [createMessage('a')], toDate });

  expect(rows).toEqual([expect.not.objectContaining({ isUnsent: true })]);
});

it('starts a day at the oldest message of each date', () => {
  const messages = [createMessage('c'), createMessage('b'), createMessage('a', '2027-01-11T16:00:00Z')];

  const rows = buildThreadRows({ messages, unsentMessages: [], toDate });

  expect(rows.map(({ startsDay }) => startsDay)).toEqual([false, true, true]);
});

it('finds the oldest unread reply', () => {
  const messages = [{ id: 'c', isUnread: true }, { id: 'b', isUnread: true }, { id: 'a' }];

  expect(findFirstUnreadId(messages)).toBe('b');
});
