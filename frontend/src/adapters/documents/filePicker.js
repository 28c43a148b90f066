import { getDocumentAsync } from 'expo-document-picker';

export const filePicker = {
  /** Resolves with the URI and name of a temporary copy, or with null if the user cancels. */
  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
    return assets ? { uri: assets[0].uri, name: assets[0].name } : null;
  },
};
