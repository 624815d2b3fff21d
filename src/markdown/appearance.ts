import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { type ColorName, fonts, MAX_FONT_SCALE, spacing } from '../design';

/** What a block passes down to its text. React Native inherits no style through a View. */
export interface Appearance {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  color: ColorName;
  textAlign?: 'center' | 'right';
  /** The colour behind the content, which an overflow cue fades to. */
  backgroundColor: ColorName;
  blockGap: number;
  isFormulaCentered: boolean;
}

const body: Appearance = {
  fontFamily: fonts.regular,
  fontSize: 16,
  lineHeight: 24,
  color: 'text',
  backgroundColor: 'background',
  blockGap: spacing.md,
  isFormulaCentered: true,
};

const panel: Appearance = {
  ...body,
  backgroundColor: 'surface',
  blockGap: spacing.xs,
  isFormulaCentered: false,
};
const panelStep: Appearance = { ...panel, fontSize: 15, lineHeight: 23, color: 'textMuted' };
const step: Appearance = { ...panelStep, backgroundColor: 'background' };

export const appearances = { body, panel, panelStep, step };

export type AppearanceName = keyof typeof appearances;

export const AppearanceContext = createContext(body);

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

/** The factor that the system applies to text, for sizes that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
