import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';

import { Icon, spacing, Text } from '../design';

/** Marks a question that was dictated. */
export function VoiceNoteLabel() {
  return (
    <View style={styles.label}>
      <Icon icon={Mic} color="accent" size={14} />
      <Text variant="captionStrong" color="accent">
        Voice note
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
