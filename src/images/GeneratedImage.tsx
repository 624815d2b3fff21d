import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { isInProgress, type Message } from '../api';
import { createThemedStyles, Icon, radii, Text } from '../design';
import { AttachmentImage, getAspectRatio, ImagePlaceholder, useMediaAvailability } from '../media';

const MAX_WIDTH = 420;

interface GeneratedImageProps {
  message: Pick<Message, 'status' | 'attachment'>;
  prompt: string;
}

/** The image of an Image-mode answer, or a placeholder of the same size while it is generated. */
export function GeneratedImage({ message: { status, attachment }, prompt }: GeneratedImageProps) {
  const styles = useStyles();
  const { imageWidth, imageHeight } = useMediaAvailability();
  if (!attachment && !isInProgress({ status })) {
    return null;
  }
  const aspectRatio = attachment ? getAspectRatio(attachment) : imageWidth / imageHeight;
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {attachment ? (
        <AttachmentImage attachment={attachment} label={`Open image: ${prompt}`} prompt={prompt} />
      ) : (
        <ImagePlaceholder label="Creating your image">
          <Icon icon={Sparkles} color="accent" size={32} />
          <Text variant="secondaryStrong" color="textMuted" align="center">
            Creating your image…
          </Text>
        </ImagePlaceholder>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceRaised,
  },
}));
