import { AxiosError, AxiosHeaders } from 'axios';

import { installAdapters } from '../../adapters/registry';
import { useSessionStore } from '../../stores/sessionStore';
import { createDocumentAdapters } from '../../testing/createDocumentAdapters';
import { client } from '../client';
import { printDocument, shareDocument } from '../documentExport';

const PDF = { id: 'document-1', mediaType: 'application/pdf' };
let adapters;

function respondWith(status, contentType, text) {
  client.defaults.adapter = async (config) => {
    const headers = new AxiosHeaders({ 'content-type': contentType });
    const response = { status, headers, config, data: new TextEncoder().encode(text).buffer };
    if (status >= 400) throw new AxiosError('Request failed', undefined, config, undefined, response);
    return response;
  };
}

beforeEach(() => {
  adapters = createDocumentAdapters();
  installAdapters(adapters);
  respondWith(200, 'application/pdf', '%PDF');
});

it('shares a download under a name that cannot leave its directory', async () => {
  await shareDocument(PDF, '../Receipt 12/B');

  expect(adapters.fileSystem.writeTemporaryFile).toHaveBeenCalledWith(
    '-Receipt 12-B.pdf',
    new Uint8Array([37, 80, 68, 70]),
  );
});

it('neither stores nor shares a download that ends after sign-out', async () => {
  useSessionStore.setState({ session: { token: 'token', userId: 'user-1' } });
  const sharing = shareDocument(PDF, 'Receipt');

  useSessionStore.setState({ session: null });

  await expect(sharing).rejects.toMatchObject({ code: 'signed_out' });
  expect(adapters.fileSystem.writeTemporaryFile).not.toHaveBeenCalled();
});

it('reads the error code of a refused download', async () => {
  respondWith(404, 'application/json', '{"code":"document_not_found"}');

  await expect(shareDocument(PDF, 'Receipt')).rejects.toMatchObject({ code: 'document_not_found' });
});

it('shares the pages of an unsent scan as one PDF', async () => {
  adapters.storedFiles.set('1', '1.jpg').set('2', '2.jpg');

  await shareDocument({ mediaType: 'image/jpeg', files: [{ fileName: '1' }, { fileName: '2' }] }, 'Receipt');

  expect(adapters.printer.createPdf.mock.calls[0][0].match(/<img /g)).toHaveLength(2);
  expect(adapters.sharing.shareFile).toHaveBeenCalledWith('temporary/Receipt.pdf', {
    fileName: 'Receipt.pdf',
    mimeType: 'application/pdf',
  });
});

it('prints a PDF as it is', async () => {
  await printDocument(PDF, 'Receipt');

  expect(adapters.printer.printPdf).toHaveBeenCalledWith('temporary/Receipt.pdf');
});

it('prints an image inlined in HTML', async () => {
  await printDocument({ ...PDF, mediaType: 'image/png' }, 'Receipt');

  expect(adapters.printer.printHtml.mock.calls[0][0]).toContain(
    `data:image/png;base64,${btoa('temporary/Receipt.png')}`,
  );
});
