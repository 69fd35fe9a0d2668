import { CASE_TABLE } from './mapping.ts';
import { formatString, joinWithAnd, joinWithOr } from './odata.ts';

const { reference, title, applicantName, premisesAddress } = CASE_TABLE.columns;
const SEARCH_COLUMNS = [reference, title, applicantName, premisesAddress];

/**
 * Joiners and variation selectors are invisible but occur inside stored words.
 * Splitting at them matches the spellings with and without them.
 */
const WORD_SEPARATORS =
  /[\p{White_Space}\p{Cc}\p{Cs}\p{Join_Control}\p{Variation_Selector}]+/u;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const DASH = /\p{Dash}/u;
const APOSTROPHE = /['‘’ʼ`´′]/;
const LIKE_WILDCARD = /[%_[]/;

/** The hyphen comes first, where a set does not read it as a range. */
const COMMON_DASHES = '-‐‑–—';
const COMMON_APOSTROPHES = "'‘’ʼ";
/** Each digit in its Western, Arabic-Indic and Persian form. */
const DIGIT_FORMS = [
  '0٠۰',
  '1١۱',
  '2٢۲',
  '3٣۳',
  '4٤۴',
  '5٥۵',
  '6٦۶',
  '7٧۷',
  '8٨۸',
  '9٩۹',
];

/** Requires every word in at least one search column. Returns '' if `search` has no words. */
export function buildSearchFilter(search: string): string {
  const patterns = search
    .split(WORD_SEPARATORS)
    .map(word => word.replace(INVISIBLE_CHARACTERS, '').normalize('NFC'))
    .filter(word => word !== '')
    .map(word => formatString(Array.from(word, getLikePattern).join('')));
  return joinWithAnd(
    [...new Set(patterns)].map(pattern =>
      joinWithOr(
        SEARCH_COLUMNS.map(column => `contains(${column},${pattern})`),
      ),
    ),
  );
}

/**
 * `contains` is a SQL LIKE. Stored text cannot be normalized, so a character
 * with several spellings becomes the set of them.
 */
function getLikePattern(character: string): string {
  const equivalents = getEquivalents(character);
  if (equivalents !== undefined) {
    return `[${[...new Set(equivalents + character)].join('')}]`;
  }
  return LIKE_WILDCARD.test(character) ? `[${character}]` : character;
}

function getEquivalents(character: string): string | undefined {
  if (DASH.test(character)) {
    return COMMON_DASHES;
  }
  if (APOSTROPHE.test(character)) {
    return COMMON_APOSTROPHES;
  }
  return DIGIT_FORMS.find(forms => forms.includes(character.normalize('NFKC')));
}
