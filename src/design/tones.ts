import type { ColorName } from './tokens';

/** Foreground and background pairs for tiles, badges and banners. */
export const tones = {
  accent: { foreground: 'accent', background: 'accentContainer' },
  neutral: { foreground: 'textMuted', background: 'surfaceRaised' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
