export { VoiceButton } from './VoiceButton';
export { VoiceNoteLabel } from './VoiceNoteLabel';
