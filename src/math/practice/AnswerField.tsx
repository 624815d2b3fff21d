import { useRef } from 'react';

import { TextField } from '../../design';
import { SymbolRow } from '../SymbolRow';

const MAX_ANSWER_LENGTH = 200;

interface AnswerFieldProps {
  value: string;
  error?: string;
  onChange(value: string): void;
  onSubmit(): void;
}

/** A text field for a math answer, with a symbol row that inserts at the caret. */
export function AnswerField({ value, error, onChange, onSubmit }: AnswerFieldProps) {
  const selection = useRef({ start: Infinity, end: Infinity });

  function insertSymbol(symbol: string) {
    const { start, end } = selection.current;
    onChange(value.slice(0, start) + symbol + value.slice(end));
    selection.current = { start: start + symbol.length, end: start + symbol.length };
  }

  return (
    <>
      <TextField
        label="Your answer"
        value={value}
        error={error}
        maxLength={MAX_ANSWER_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        onSubmitEditing={onSubmit}
      />
      <SymbolRow onInsert={insertSymbol} />
    </>
  );
}
