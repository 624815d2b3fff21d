export { isMathAnswer, MathAnswer } from './MathAnswer';
export { PracticeSheet } from './practice/PracticeSheet';
export { SymbolRow } from './SymbolRow';
export { useCaretInsertion } from './useCaretInsertion';
