import { Platform, ScrollView, TextInput } from 'react-native';

import { createThemedStyles, MAX_FONT_SCALE, Sheet, Text, typography } from '../design';
import { convertToPlainText } from './plainText';

interface SelectTextSheetProps {
  /** Markdown. */
  text: string;
  isVisible: boolean;
  onDismiss(): void;
}

/** Shows a whole answer as one plain text, so that a selection can cover any part of it. */
export function SelectTextSheet({ text, isVisible, onDismiss }: SelectTextSheetProps) {
  return (
    <Sheet title="Select text" isFullHeight isVisible={isVisible} onDismiss={onDismiss}>
      <SelectableText markdown={text} />
    </Sheet>
  );
}

/**
 * On iOS a selectable Text can only be copied whole, but a read-only TextInput has selection
 * handles. On Android it is the other way round.
 */
function SelectableText({ markdown }: { markdown: string }) {
  const styles = useStyles();
  const text = convertToPlainText(markdown);
  return Platform.OS === 'ios' ? (
    <TextInput
      multiline
      readOnly
      aria-label="Answer text"
      value={text}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.input}
    />
  ) : (
    <ScrollView>
      <Text selectable>{text}</Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: { ...typography.body, flex: 1, padding: 0, color: colors.text },
}));
