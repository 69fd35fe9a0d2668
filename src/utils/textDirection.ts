import { I18nManager, type TextStyle } from 'react-native';

/** Hebrew, Arabic, Syriac and Thaana with their presentation forms, without Arabic digits. */
const RTL_LETTERS =
  '\u05d0-\u05f2\u0620-\u064a\u066e-\u06d3\u06fa-\u07b1\ufb1d-\ufdfc\ufe70-\ufefc';
/** Latin, Greek, Cyrillic, and the South and East Asian scripts. */
const LTR_LETTERS =
  'A-Za-z\u00c0-\u02af\u0370-\u058f\u0904-\u1fff\u3040-\ud7af';
const STARTS_WITH_RTL_LETTER = new RegExp(
  `^[^${LTR_LETTERS}]*?[${RTL_LETTERS}]`,
);
const RTL_LETTER = new RegExp(`[${RTL_LETTERS}]`);

const LEFT_TO_RIGHT_MARK = '\u200e';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Prevents right-to-left letters in `text` from reordering the words and digits around it. */
export function isolateDirection(text: string): string {
  // The mark keeps the line left-to-right when `text` starts it.
  return RTL_LETTER.test(text)
    ? `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

/** "Omar Haddad · 6 Jan, 14:02", in that order whatever the script of each part. */
export function joinCaption(...parts: string[]): string {
  return parts.map(isolateDirection).join(' · ');
}

/** Aligns `text` by the script of its first letter, whatever the interface's direction. */
export function getTextDirectionStyle(text: string): TextStyle {
  const isRtl = STARTS_WITH_RTL_LETTER.test(text);
  return {
    writingDirection: isRtl ? 'rtl' : 'ltr',
    // React Native reads 'left' as the layout's start and 'right' as its end.
    textAlign: isRtl === I18nManager.getConstants().isRTL ? 'left' : 'right',
  };
}
