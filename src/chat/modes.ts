import type { Mode } from '../api';

/** The modes in the order of their chips. */
export const MODES: Record<Mode, { label: string; placeholder: string }> = {
  ask: { label: 'Ask', placeholder: 'Ask anything' },
  math: { label: 'Math', placeholder: 'Type a problem' },
  translate: { label: 'Translate', placeholder: 'Text to translate' },
  summarize: { label: 'Summarize', placeholder: 'Text to summarize' },
  paraphrase: { label: 'Paraphrase', placeholder: 'Text to reword' },
  correct: { label: 'Correct', placeholder: 'Text to correct' },
  write: { label: 'Write', placeholder: 'What should I write?' },
  image: { label: 'Image', placeholder: 'Describe an image' },
};
