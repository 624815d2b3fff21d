import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { Image, View } from 'react-native';

import { getErrorMessage, hasErrorCode, isConnectionError, useIsOnline } from '../api';
import {
  createThemedStyles,
  IconButton,
  Panel,
  ProgressBar,
  radii,
  spacing,
  Text,
} from '../design';
import type { LocalPhoto } from '../services';
import { useUploadState } from './photoUploads';

const THUMBNAIL_SIZE = 52;

interface ComposerPhotoProps {
  photo: LocalPhoto;
  onRemove(): void;
}

/** The draft's photo, which it uploads while the user writes the question. */
export function ComposerPhoto({ photo, onRemove }: ComposerPhotoProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isUploading, progress, error, retryUpload } = useUploadState(photo);
  const hasFailed = !isUploading && error !== null;
  const isRejected = hasErrorCode(error, 'invalid_photo', 'photo_too_large', 'payload_too_large');

  function renderStatus() {
    if (isUploading) {
      return (
        <>
          <Text variant="secondaryStrong">Uploading photo…</Text>
          <View style={styles.progress}>
            <ProgressBar progress={progress} label="Uploading photo" />
          </View>
        </>
      );
    }
    if (hasFailed && isOnline) {
      return (
        <View accessible role="alert" aria-live="polite">
          <Text variant="secondaryStrong" color="danger">
            Upload failed
          </Text>
          <Text variant="caption" color="textSubtle" numberOfLines={3}>
            {isConnectionError(error) ? 'Check your connection.' : getErrorMessage(error)}
          </Text>
        </View>
      );
    }
    return (
      <>
        <Text variant="secondaryStrong">Photo attached</Text>
        <Text variant="caption" color="textSubtle" numberOfLines={2}>
          {hasFailed ? "Uploads when you're back online" : 'Add a question, or just send it'}
        </Text>
      </>
    );
  }

  return (
    <Panel style={styles.row}>
      <Image
        accessible
        aria-label="Attached photo"
        source={{ uri: photo.uri }}
        resizeMethod="resize"
        style={styles.thumbnail}
      />
      <View style={styles.status}>{renderStatus()}</View>
      {hasFailed && isOnline && !isRejected && (
        <IconButton icon={RotateCw} label="Retry upload" color="accent" onPress={retryUpload} />
      )}
      <IconButton icon={X} label="Remove photo" onPress={() => onRemove()} />
    </Panel>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingEnd: spacing.xs,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  status: { flex: 1, paddingHorizontal: spacing.md },
  progress: { marginTop: 6 },
}));
