import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PDF_MEDIA_TYPE } from '../../constants/documents';
import { usePageImageSource } from '../../hooks/useDocuments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoredFileUri, useUpload } from '../../hooks/useUploadQueue';
import { PaperPlaceholder } from './PaperPlaceholder';

/** An image stored on the phone, turned by its `rotationDegrees`. It fills its parent. */
export function StoredPage({ file, label = '', contentFit = 'contain', isZoomable = false }) {
  const uri = useStoredFileUri(file.fileName);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const isSideways = file.rotationDegrees % 180 !== 0;
  const size = isSideways ? { width: frame.height, height: frame.width } : styles.fill;

  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {uri ? (
        <View style={[size, { transform: [{ rotate: `${file.rotationDegrees}deg` }] }]}>
          <Image
            source={uri}
            accessibilityLabel={label}
            contentFit={contentFit}
            cachePolicy="none"
            allowDownscaling={!isZoomable}
            style={styles.fill}
          />
        </View>
      ) : null}
    </View>
  );
}

/** A page that failed to load offline is requested again when the connection returns. */
function ServerPage({ documentId, pageNumber, size, label = '', contentFit, renderFallback }) {
  const source = usePageImageSource(documentId, pageNumber, size);
  const isOnline = useIsOnline();
  const [isLoaded, setIsLoaded] = useState(false);
  const [failure, setFailure] = useState(null);
  const hasFailed = failure?.wasOnline === isOnline;

  return (
    <>
      {hasFailed ? null : (
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit={contentFit}
          contentPosition={size === 'thumbnail' ? 'top' : 'center'}
          allowDownscaling={size === 'thumbnail'}
          onLoad={() => setIsLoaded(true)}
          onError={() => setFailure({ wasOnline: isOnline })}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoaded ? null : renderFallback({ hasFailed, retry: () => setFailure(null) })}
    </>
  );
}

/**
 * One page of a document, from the phone's upload queue or else from the server. It fills its parent.
 *
 * @param {'thumbnail' | 'preview'} props.size
 * @param {(state: { hasFailed: boolean, retry: () => void }) => React.ReactNode} [props.renderFallback]
 *   Shown until the server's image has loaded.
 */
export function DocumentPage({ documentId, pageNumber = 1, size, label, renderFallback = () => <PaperPlaceholder /> }) {
  const upload = useUpload(documentId);
  const contentFit = size === 'thumbnail' ? 'cover' : 'contain';

  if (!upload) {
    const pageProps = { documentId, pageNumber, size, label, contentFit, renderFallback };
    return <ServerPage key={`${documentId}/${pageNumber}`} {...pageProps} />;
  }
  const file = upload.mediaType === PDF_MEDIA_TYPE ? undefined : upload.files[pageNumber - 1];
  return file ? (
    <StoredPage key={file.fileName} file={file} label={label} contentFit={contentFit} isZoomable={size === 'preview'} />
  ) : (
    <PaperPlaceholder />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  fill: { width: '100%', height: '100%' },
});
