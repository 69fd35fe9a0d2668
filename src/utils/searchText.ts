const NON_ASCII = /[^ -~]/;
const APOSTROPHES = /[\u00b4\u02bb\u02bc\u2018\u2019\u201b\u2032]/g;
const QUOTATION_MARKS = /[\u201c-\u201f]/g;
const DASHES = /[\u058a\u05be\u2010-\u2015\u2043\u2212\u2e3a\u2e3b]/g;
/** Latin accents, Arabic vowel marks and hamza, and variation selectors. */
const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670\ufe00-\ufe0f]/g;
/** Soft hyphen, tatweel, zero-width characters and direction controls. */
const IGNORABLE_CHARACTERS =
  /[\u00ad\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** In both ranges, the low four bits of the code point are the digit's value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

function foldUnicode(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(IGNORABLE_CHARACTERS, '')
    .replace(QUOTATION_MARKS, '"')
    .replace(DASHES, '-')
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

/** Folds case, accents, digits and punctuation variants, for `matchesSearchTerms`. */
export function normalizeSearchText(text: string): string {
  return (NON_ASCII.test(text) ? foldUnicode(text) : text).toLowerCase();
}

/** Splits `query` into normalized words; none if it is blank. */
export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

/** Tests whether `normalizedText` contains every one of `terms`, in any order. */
export function matchesSearchTerms(
  normalizedText: string,
  terms: readonly string[],
): boolean {
  return terms.every(term => normalizedText.includes(term));
}
