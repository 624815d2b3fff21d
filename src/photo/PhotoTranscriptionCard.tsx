import ScanText from 'lucide-react-native/icons/scan-text';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Panel, sizes, spacing, Text } from '../design';
import { DisplayFormula } from '../markdown';

interface PhotoTranscriptionCardProps {
  text: string;
  /** `text` as the solver understood it. It is shown in place of `text`. */
  formula?: string;
  /** Lets the user correct a misreading and ask again. */
  onEdit?(): void;
}

/** The problem as the model read it, which is what the answer solves. */
export function PhotoTranscriptionCard({ text, formula, onEdit }: PhotoTranscriptionCardProps) {
  return (
    <Panel style={styles.card}>
      <View style={styles.header}>
        <Icon icon={ScanText} color="textSubtle" size={16} />
        <Text role="heading" variant="label" color="textSubtle" style={styles.title}>
          Read from your photo
        </Text>
        {onEdit && (
          <Button
            label="Edit"
            aria-label="Edit the text read from your photo"
            variant="text"
            isCompact
            onPress={onEdit}
          />
        )}
      </View>
      {formula ? (
        <DisplayFormula latex={formula} backgroundColor="surface" />
      ) : (
        <Text selectable>{text}</Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginEnd: -spacing.sm,
  },
  title: { flex: 1 },
});
