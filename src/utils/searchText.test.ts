import {
  getSearchTerms,
  matchesSearchTerms,
  normalizeSearchText,
} from './searchText';

const isMatch = (text, query) =>
  matchesSearchTerms(normalizeSearchText(text), getSearchTerms(query));

describe('search', () => {
  it.each([
    ['case', 'Harbourview Hotel', 'hARBOURVIEW'],
    ['stray spaces', 'Harbourview Hotel', '  harbourview \t\u00a0 hotel\n'],
    ['word order', 'Harbourview Hotel', 'hotel harbour'],
    [
      'invisible characters',
      'TL-2026-04817',
      '\u200eTL-20\u200b26-04\u00ad817\ufeff',
    ],
    ['accents in the text', 'Café São Tomé', 'cafe sao'],
    ['accents in the query', 'Cafe', 'café'],
    ['a dotted capital I', 'İzmir Lodge', 'izmir'],
    ['Arabic vowel marks and tatweel', 'فندق', 'فُنْـدُق'],
    ['full-width forms', 'TL-123', 'ＴＬ－１２３'],
  ])('ignores %s', (_name, text, query) => {
    expect(isMatch(text, query)).toBe(true);
  });

  it.each([...'‐‑‒–—―−﹘﹣'])('reads %s as a hyphen', dash => {
    expect(isMatch('TL-2026', `TL${dash}2026`)).toBe(true);
  });

  it.each(['١٢٣', '۱۲۳'])('finds 123 from %s', digits => {
    expect(isMatch('TL-00123', digits)).toBe(true);
  });

  it.each([
    ['Fishermen’s Quay', "fishermen's"],
    ["Fishermen's Quay", 'fishermen’s'],
  ])('finds %s from %s', (text, query) => {
    expect(isMatch(text, query)).toBe(true);
  });

  it.each([...'%_[&#+.*\\'])('treats %s as text', symbol => {
    const texts = [`a${symbol}b`, 'axb', 'ab', 'a b'];

    expect(texts.filter(text => isMatch(text, `a${symbol}b`))).toEqual([
      `a${symbol}b`,
    ]);
  });

  it('requires every word', () => {
    expect(isMatch('Harbourview Hotel', 'harbourview hostel')).toBe(false);
  });

  it('finds no terms in a blank query', () => {
    expect(getSearchTerms(' \u200b ')).toEqual([]);
  });
});
