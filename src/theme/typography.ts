import type { TextStyle } from 'react-native';
import tokens from './tokens.json';

// JSON modules widen `fontWeight` to string.
const scale = tokens.typography as Record<
  keyof typeof tokens.typography,
  TextStyle
>;

export const typography = {
  display: {
    fontSize: 40,
    lineHeight: 48,
    fontWeight: '700',
    letterSpacing: -0.8,
  },
  largeTitle: { ...scale.largeTitle, letterSpacing: -0.5 },
  title: { ...scale.title, letterSpacing: -0.3 },
  headline: { ...scale.headline, letterSpacing: -0.1 },
  control: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: scale.body,
  subhead: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: scale.caption,
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    ...scale.overline,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export const MAX_FONT_SCALE = 2;

/** For text that is already large or sits in a bar: one word must fit a 320 pt screen. */
export const MAX_TITLE_FONT_SCALE = 1.4;
