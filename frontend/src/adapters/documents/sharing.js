import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Opens the share sheet for a local file. iOS takes the name and type from `uri`; Android needs `mimeType`. */
  shareFile(uri, { fileName, mimeType }) {
    return shareAsync(uri, { mimeType, dialogTitle: fileName });
  },
};
