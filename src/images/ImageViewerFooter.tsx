import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Attachment } from '../api';
import { Button, spacing, Text } from '../design';
import { PermissionSheet } from '../media';
import { useSaveImage, useShareImage } from './imageActions';

const MAX_PROMPT_HEIGHT = 96;

interface ImageViewerFooterProps {
  attachment: Attachment;
  prompt?: string;
  isDisabled: boolean;
}

export function ImageViewerFooter({ attachment, prompt, isDisabled }: ImageViewerFooterProps) {
  const shareImage = useShareImage();
  const { saveImage, isSaving, permissionProblem, dismissPermissionProblem } =
    useSaveImage(attachment);
  return (
    <View style={styles.footer}>
      {prompt !== undefined && (
        <View style={styles.prompt}>
          <Text variant="label" color="textSubtle">
            Prompt
          </Text>
          <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.promptText}>
            <Text selectable variant="row">
              {prompt}
            </Text>
          </ScrollView>
        </View>
      )}
      <View style={styles.actions}>
        <Button
          label="Share"
          icon={Share}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => shareImage(attachment)}
          style={styles.action}
        />
        <Button
          label="Save"
          icon={Download}
          isLoading={isSaving}
          isDisabled={isDisabled}
          onPress={saveImage}
          style={styles.action}
        />
      </View>
      <PermissionSheet
        permission="photoLibraryAdd"
        problem={permissionProblem}
        onDismiss={dismissPermissionProblem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingVertical: spacing.sm },
  prompt: { gap: spacing.xs },
  promptText: { maxHeight: MAX_PROMPT_HEIGHT },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
