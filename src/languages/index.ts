export { LanguagePicker } from './LanguagePicker';
export { getLanguageName } from './languages';
