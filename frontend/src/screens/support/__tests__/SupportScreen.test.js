import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSupportOutboxSender } from '../../../hooks/useSupportOutbox';
import * as supportService from '../../../services/supportService';
import { useSupportOutboxStore } from '../../../stores/supportOutboxStore';
import { useUploadStore } from '../../../stores/uploadStore';
import { createAccount } from '../../../testing/createAccount';
import { pullToRefresh } from '../../../testing/pullToRefresh';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ApiError } from '../../../utils/errors';
import { SupportScreen } from '../SupportScreen';

jest.mock('../../../services/supportService');

const account = createAccount();
const ownIds = { userId: account.user.id, carrierId: account.carrier.id };
const createMessage = (overrides) => ({ id: 'm1', kind: 'text', body: 'Hello', at: account.serverTime, ...overrides });

function SupportWithSender(props) {
  useSupportOutboxSender();
  return <SupportScreen {...props} />;
}

function renderSupport(messages = []) {
  supportService.listMessages.mockResolvedValue({ items: messages, nextCursor: null });
  return renderWithProviders(SupportWithSender, { account });
}

async function sendText(text) {
  fireEvent.changeText(await screen.findByLabelText('Write a message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

beforeEach(() => {
  jest.clearAllMocks();
  useSupportOutboxStore.setState({ messages: [], composerTexts: {} });
  useUploadStore.setState({ uploads: [] });
  supportService.getSummary.mockResolvedValue({ unreadCount: 0, phone: '(402) 555-0142' });
  supportService.sendMessage.mockImplementation(async (message) => createMessage(message));
});

it('marks the thread read up to the newest unread reply', async () => {
  renderSupport([createMessage({ id: 'newer', isUnread: true }), createMessage({ id: 'older', isUnread: true })]);

  await waitFor(() => expect(supportService.markRead).toHaveBeenCalledWith('newer'));
});

it('shows a new reply after a pull to refresh', async () => {
  renderSupport([createMessage()]);
  await screen.findByText('Hello');
  const reply = createMessage({ id: 'm2', fromStaff: true, body: 'Good morning' });
  supportService.listMessages.mockResolvedValue({ items: [reply, createMessage()], nextCursor: null });

  await pullToRefresh();

  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});

it('says that the thread did not load although an unsent message is listed', async () => {
  useSupportOutboxStore.setState({ messages: [createMessage({ ...ownIds, errorCode: 'server_unreachable' })] });
  supportService.listMessages.mockRejectedValue(new ApiError({ code: 'internal_error', status: 500 }));
  renderWithProviders(SupportScreen, { account });

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
});

it('retries a failed message with the same id', async () => {
  supportService.sendMessage.mockRejectedValueOnce(new ApiError({ code: 'server_unreachable' }));
  renderSupport();
  await sendText('Hello');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(useSupportOutboxStore.getState().messages).toEqual([]));
  const [[first], [second]] = supportService.sendMessage.mock.calls;
  expect(second.id).toBe(first.id);
});

it('never sends the unsent message of another user', async () => {
  useSupportOutboxStore.setState({ messages: [createMessage({ ...ownIds, userId: 'someone-else' })] });
  renderSupport();

  await screen.findByText('How can we help?');

  expect(supportService.sendMessage).not.toHaveBeenCalled();
});

it('holds a message while its attachment is in the upload queue', async () => {
  const upload = { id: 'd1', ...ownIds, uploadState: 'queued', type: 'other', mediaType: 'application/pdf', files: [] };
  useUploadStore.setState({ uploads: [upload] });
  useSupportOutboxStore.setState({ messages: [createMessage({ ...ownIds, documentId: 'd1' })] });
  renderSupport();

  await screen.findByRole('button', { name: 'Call support' });

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  expect(supportService.sendMessage).not.toHaveBeenCalled();
});

it('keeps an overlong message in the composer and names the limit', async () => {
  renderSupport();
  await screen.findByText('How can we help?');

  await sendText('x'.repeat(5001));

  expect(screen.getByText(/5,000 characters/)).toBeOnTheScreen();
  expect(useSupportOutboxStore.getState().messages).toEqual([]);
});

it('opens the invoice that a reply links to', async () => {
  const invoice = { id: 'i1', number: '1044', status: 'rejected' };
  const { getCurrentRoute } = renderSupport([createMessage({ fromStaff: true, staffName: 'Renee', invoice })]);

  fireEvent.press(await screen.findByRole('button', { name: 'Open invoice 1044' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'InvoiceDetail', params: { invoiceId: 'i1' } });
});

it('dials the support line', async () => {
  const { adapters } = renderSupport();

  fireEvent.press(await screen.findByRole('button', { name: 'Call support' }));

  expect(adapters.linking.dialNumber).toHaveBeenCalledWith('(402) 555-0142');
});
