export { isMathAnswer, MathAnswer } from './MathAnswer';
export { SymbolRow } from './SymbolRow';
