import { TextField } from '../../design';
import { SymbolRow } from '../SymbolRow';
import { useCaretInsertion } from '../useCaretInsertion';

const MAX_ANSWER_LENGTH = 200;

interface AnswerFieldProps {
  value: string;
  error?: string;
  onChange(value: string): void;
  onSubmit(): void;
}

/** A text field for a math answer, with a symbol row that inserts at the caret. */
export function AnswerField({ value, error, onChange, onSubmit }: AnswerFieldProps) {
  const { insertText, inputProps } = useCaretInsertion(value, onChange);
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
        onSubmitEditing={onSubmit}
        {...inputProps}
      />
      <SymbolRow onInsert={insertText} />
    </>
  );
}
