import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ApiError, useIsOnline } from '../api';
import {
  ColorSchemeProvider,
  ErrorState,
  Screen,
  ScreenHeader,
  Spinner,
  useTheme,
} from '../design';
import { ImageViewerFooter, ZoomableImage } from '../images';
import { getAspectRatio, useAttachmentFile } from '../media';
import type { ScreenProps } from '../navigation';

/** Shows a generated image or a question's photo, on a dark background in both themes. */
export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>) {
  const { attachment, prompt } = route.params;
  const { data: file, error, refetch } = useAttachmentFile(attachment);
  const isOnline = useIsOnline();
  const appScheme = useTheme().scheme;
  // The scheme also sets the status bar, which must suit a help article opened above this screen.
  const scheme = useIsFocused() ? 'dark' : appScheme;
  const title = attachment.kind === 'photo' ? 'Your photo' : 'Image';

  function renderContent() {
    if (file) {
      const aspectRatio = getAspectRatio(attachment);
      return <ZoomableImage uri={file.uri} aspectRatio={aspectRatio} label={prompt ?? title} />;
    }
    if (error) {
      const cause = isOnline ? error : new ApiError('network');
      return <ErrorState title="Couldn't load this image" error={cause} onRetry={refetch} />;
    }
    return (
      <View style={styles.loading}>
        <Spinner label="Loading image" size="large" />
      </View>
    );
  }

  return (
    <ColorSchemeProvider scheme={scheme}>
      <Screen
        header={<ScreenHeader title={title} variant="close" />}
        footer={<ImageViewerFooter attachment={attachment} prompt={prompt} isDisabled={!file} />}
      >
        {renderContent()}
      </Screen>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
