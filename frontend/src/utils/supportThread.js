/**
 * Merges the server's messages and the outbox into the rows of the chat, newest first.
 *
 * @param {(timestamp: string) => string} options.toDate The calendar date of a timestamp.
 * @param {string} [options.firstUnreadId] The message that the "New" divider goes above.
 */
export function buildThreadRows({ messages, unsentMessages, toDate, firstUnreadId }) {
  const sentIds = new Set(messages.map(({ id }) => id));
  const unsentRows = unsentMessages
    .filter(({ id }) => !sentIds.has(id))
    .map((message) => ({ ...message, kind: 'text', isUnsent: true, hasAttachment: Boolean(message.documentId) }))
    .reverse();
  const rows = [...unsentRows, ...messages];

  return rows.map((row, index) => {
    const olderRow = rows[index + 1];
    return {
      ...row,
      startsDay: !olderRow || toDate(olderRow.at) !== toDate(row.at),
      startsUnread: row.id === firstUnreadId,
    };
  });
}

/** The oldest unread reply among `messages`, which are newest first. */
export function findFirstUnreadId(messages) {
  return messages.filter((message) => message.isUnread).at(-1)?.id;
}
