import { Platform, ScrollView, TextInput } from 'react-native';

import type { Message } from '../../api';
import { createThemedStyles, MAX_FONT_SCALE, Sheet, Text, typography } from '../../design';
import { getPlainText } from '../messages/answerText';

interface SelectTextSheetProps {
  /** The sheet is visible while this is not null. */
  answer: Message | null;
  onDismiss(): void;
}

/** Shows a whole answer as one plain text, so that a selection can cover any part of it. */
export function SelectTextSheet({ answer, onDismiss }: SelectTextSheetProps) {
  return (
    <Sheet title="Select text" isFullHeight isVisible={answer !== null} onDismiss={onDismiss}>
      {answer && <SelectableText text={getPlainText(answer)} />}
    </Sheet>
  );
}

/**
 * On iOS a selectable Text can only be copied whole, but a read-only TextInput has selection
 * handles. On Android it is the other way round.
 */
function SelectableText({ text }: { text: string }) {
  const styles = useStyles();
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
