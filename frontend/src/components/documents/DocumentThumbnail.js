import { View } from 'react-native';

import { createStyles, sizes } from '../../theme';
import { DocumentPage } from './PageImage';

const LETTER_ASPECT_RATIO = 8.5 / 11;

/** A decorative picture of a document's page, which may still be in the upload queue. */
export function DocumentThumbnail({
  documentId,
  pageNumber,
  width = sizes.tile,
  height = Math.round(width / LETTER_ASPECT_RATIO),
  style,
}) {
  const styles = useStyles();

  return (
    <View style={[styles.frame, { width, height }, style]} aria-hidden>
      <DocumentPage documentId={documentId} pageNumber={pageNumber} size="thumbnail" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.paperLine,
    backgroundColor: colors.paper,
  },
}));
