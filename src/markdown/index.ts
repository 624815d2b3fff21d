export { useFontScale } from './appearance';
export { getDirectionStyle } from './direction';
export { DisplayFormula, measureFormulaWidth } from './formula/DisplayFormula';
export { convertFormulaToText } from './formula/formulaText';
export { Markdown } from './Markdown';
export { convertToPlainText } from './plainText';
export { matchFormula } from './syntax/formulaDelimiters';
