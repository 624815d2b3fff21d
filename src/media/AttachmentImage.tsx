import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Image, StyleSheet } from 'react-native';

import { useIsOnline, type Attachment } from '../api';
import { Icon, spacing, Text, Touchable } from '../design';
import { useAppNavigation } from '../navigation';
import { useAttachmentFile } from './attachmentFiles';
import { ImagePlaceholder } from './ImagePlaceholder';

interface AttachmentImageProps {
  attachment: Attachment;
  /** The accessible name of the button that opens the viewer. */
  label: string;
  /** What a generated image was created from. */
  prompt?: string;
}

/** Fills its parent with a stored image, from the offline cache. A press opens the viewer. */
export function AttachmentImage({ attachment, label, prompt }: AttachmentImageProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { data: file, isError, refetch } = useAttachmentFile(attachment);

  if (file) {
    return (
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate('ImageViewer', { attachment, prompt })}
        style={styles.fill}
      >
        <Image
          aria-hidden
          source={{ uri: file.uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={styles.fill}
        />
      </Touchable>
    );
  }
  if (isError) {
    return (
      <Touchable onPress={() => refetch()} style={styles.failure}>
        <Icon icon={isOnline ? RotateCw : CloudOff} />
        <Text variant="caption" color="textMuted" align="center" numberOfLines={3}>
          {isOnline ? "Couldn't load. Tap to retry." : "Loads when you're back online"}
        </Text>
      </Touchable>
    );
  }
  return <ImagePlaceholder label="Loading image" />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
