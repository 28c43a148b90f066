import { LARGEST_CENTS, LONGEST_NAME } from './responses';

/** Signs in as the owner of a new carrier. `createInvoice` takes the fields of the server's invoice fixture. */
export async function signInAsNewOwner({ app, api }, carrierOptions) {
  const carrier = await api.createCarrier(carrierOptions);
  const owner = await app.signIn(carrier.email);
  const { carrierId } = carrier;

  return {
    ...carrier,
    owner,
    createInvoice: (fields) => api.post('/dev/fixtures/invoice', { carrierId, ...fields }),
    uploadLoadPapers: (fields) => api.post('/dev/fixtures/load-papers', { carrierId, ...fields }),
    /** Creates an invoice and opens its detail screen. */
    async openInvoice(fields) {
      const invoice = await this.createInvoice(fields);
      await app.openScreen('InvoiceDetail', { invoiceId: invoice.id });
      return invoice;
    },
  };
}

/** The extremes that every screen has to fit: a 60-character broker name and $100,000.00, as invoice fixture fields. */
export async function createLargestFields(api) {
  const debtor = await api.post('/dev/fixtures/debtor', { name: LONGEST_NAME });
  return { debtorId: debtor.id, amountCents: LARGEST_CENTS };
}
