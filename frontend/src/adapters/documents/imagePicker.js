import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system's photo picker, which needs no permission. */
export const imagePicker = {
  /** Resolves with temporary copies in selection order, or with none if the user cancels. They may be HEIC. */
  async pickImages({ maxPageCount }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxPageCount,
      shouldDownloadFromNetwork: true,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },
};
