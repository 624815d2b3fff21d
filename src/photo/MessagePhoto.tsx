import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import type { Attachment } from '../api';
import { createThemedStyles, radii } from '../design';
import { AttachmentImage, getAspectRatio } from '../media';
import type { LocalPhoto } from '../services';

const MAX_EDGE = 220;
const MIN_WIDTH = 110;
const MIN_HEIGHT = 64;

/** The photo of a sent question. A press opens it full screen. */
export function MessagePhoto({ attachment }: { attachment: Attachment }) {
  return (
    <PhotoFrame aspectRatio={getAspectRatio(attachment)}>
      <AttachmentImage attachment={attachment} label="Open your photo" />
    </PhotoFrame>
  );
}

/** The photo of a question that the server has not accepted yet. */
export function PendingPhoto({ photo }: { photo: LocalPhoto }) {
  const styles = useStyles();
  return (
    <PhotoFrame aspectRatio={getAspectRatio(photo)}>
      <Image
        accessible
        aria-label="Your photo"
        source={{ uri: photo.uri }}
        resizeMode="contain"
        resizeMethod="resize"
        style={styles.image}
      />
    </PhotoFrame>
  );
}

/** Has its final size before the photo loads. It never crops, since text can reach the edges. */
function PhotoFrame({ aspectRatio, children }: { aspectRatio: number; children: ReactNode }) {
  const styles = useStyles();
  const width = Math.max(MIN_WIDTH, MAX_EDGE * Math.min(1, aspectRatio));
  const height = Math.max(MIN_HEIGHT, MAX_EDGE / Math.max(1, aspectRatio));
  return <View style={[styles.frame, { width, height }]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignSelf: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  image: { flex: 1 },
}));
