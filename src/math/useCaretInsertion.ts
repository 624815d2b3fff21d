import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

type Selection = { start: number; end: number };

/** Inserts text at the caret of a controlled input, and places the caret after it. */
export function useCaretInsertion(text: string, onChangeText: (text: string) => void) {
  const selectionRef = useRef<Selection | null>(null);
  // The selection is controlled only after an insertion: otherwise it would disturb an IME.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  useLayoutEffect(() => {
    if (text === '') {
      selectionRef.current = null;
    }
  }, [text]);

  function insertText(insertion: string) {
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    const textBeforeCaret = text.slice(0, start) + insertion;
    selectionRef.current = { start: textBeforeCaret.length, end: textBeforeCaret.length };
    setForcedSelection(selectionRef.current);
    onChangeText(textBeforeCaret + text.slice(end));
  }

  const inputProps: TextInputProps = {
    selection: forcedSelection && forcedSelection.end <= text.length ? forcedSelection : undefined,
    onSelectionChange({ nativeEvent }) {
      selectionRef.current = nativeEvent.selection;
      setForcedSelection(undefined);
    },
    onChangeText(typedText) {
      setForcedSelection(undefined);
      onChangeText(typedText);
    },
  };
  return { insertText, inputProps };
}
