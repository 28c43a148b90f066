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
