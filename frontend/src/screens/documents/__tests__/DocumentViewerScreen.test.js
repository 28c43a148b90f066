import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { deleteDocument, getDocument } from '../../../services/documentService';
import { createAccount } from '../../../testing/createAccount';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ApiError } from '../../../utils/errors';
import { DocumentViewerScreen } from '../DocumentViewerScreen';

jest.mock('../../../services/documentService');

const DOCUMENT = {
  id: 'document-1',
  type: 'bol',
  loadRef: 'LH-58213',
  pages: 2,
  mediaType: 'application/pdf',
  uploadState: 'done',
  uploadedBy: 'user-2',
  isAttached: false,
  createdAt: '2027-01-28T15:00:00Z',
};

function openViewer({ role, pageNumber } = {}) {
  renderWithProviders(DocumentViewerScreen, {
    account: createAccount({ role }),
    params: { documentId: DOCUMENT.id, pageNumber },
  });
}

beforeEach(() => getDocument.mockResolvedValue(DOCUMENT));

it('opens on the requested page', async () => {
  openViewer({ pageNumber: 2 });

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

it('lets a driver only share and print a document that someone else uploaded', async () => {
  openViewer({ role: 'driver' });

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete|Retag|Attach/ })).toBeNull();
});

it('explains the refusal when the document was attached in the meantime', async () => {
  deleteDocument.mockRejectedValue(new ApiError({ status: 409, code: 'document_attached' }));
  openViewer();

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete paper' }));

  await waitFor(() =>
    expect(toast.error).toHaveBeenCalledWith(expect.stringMatching(/is on an invoice/), expect.anything()),
  );
});

it('says so when the document was deleted', async () => {
  getDocument.mockRejectedValue(new ApiError({ status: 404, code: 'document_not_found' }));

  openViewer();

  expect(await screen.findByText(/may have been deleted/)).toBeOnTheScreen();
});
