import type { Stage } from '../types/api';
import tokens from './tokens.json';

export const lightColors = {
  ...tokens.light,
  neutral: tokens.light.textSecondary,
  neutralSoft: tokens.light.surfaceMuted,
  surfaceRaised: tokens.light.surface,
  switchThumb: tokens.light.surface,
  backdrop: 'rgba(14, 18, 27, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...tokens.dark,
  neutral: tokens.dark.textSecondary,
  neutralSoft: tokens.dark.surfaceMuted,
  surfaceRaised: tokens.dark.stageClosedSoft,
  switchThumb: tokens.dark.text,
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** A foreground colour that has a matching `<tone>Soft` background. */
export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'neutral' | `stage${Stage}`;
