import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startFakeCrm } from './fake-crm-harness.ts';

const { crm, control, createOwnedCase } = await startFakeCrm();

/** Resolves whether `search` finds a case whose only searchable text is `fields`. */
async function isFound(search: string, fields: object) {
  const officer = await control.createUser({ role: 'officer' });
  await createOwnedCase(officer, {
    reference: '',
    title: '',
    applicantName: '',
    premisesAddress: '',
    ...fields,
  });
  const { items } = await crm.listCases(officer.id, {
    search,
    stages: ['Intake'],
    sort: 'dueAt',
  });
  return items.length === 1;
}

describe('search', () => {
  it.each(['reference', 'title', 'applicantName', 'premisesAddress'])(
    'matches %s',
    async field => {
      expect(await isFound('arbou', { [field]: 'Harbour' })).toBe(true);
    },
  );

  it('matches each word in any column', async () => {
    expect(
      await isFound('quay harbour', {
        title: 'Harbour Hotel',
        premisesAddress: '1 Quay Street',
      }),
    ).toBe(true);
  });

  it('requires every word', async () => {
    expect(await isFound('harbour spa', { title: 'Harbour Hotel' })).toBe(
      false,
    );
  });

  it.each([
    ['another letter case', 'HARBOUR', 'Harbour'],
    ['stray spaces', ' \tharbour\u00a0  hotel\n', 'Harbour Hotel'],
    ['invisible characters', '\ufeffHar\u00adbo\u200bur\u200e', 'Harbour'],
    ['only invisible characters', ' \u200b ', 'Harbour'],
    ['dashes for hyphens', 'TL–2026−0123', 'TL-2026-0123'],
    ['a hyphen for a dash', '12-14', '12–14 Quay Street'],
    ['Arabic-Indic digits', '١٢٣', 'TL-0123'],
    ['Persian digits', '۴۵۶', 'TL-0456'],
    ['full-width digits', '１２３', 'TL-0123'],
    ['Western digits for Arabic-Indic ones', '123', 'مبنى ١٢٣'],
    ['a curly apostrophe for a straight one', 'o’neill', "O'Neill"],
    ['a straight apostrophe for a curly one', "o'neill", 'O’Neill'],
    ['a decomposed accent', 'cafe\u0301', 'Café'],
    ['a joiner that the title also has', 'مهمان\u200cسرا', 'مهمان\u200cسرا'],
  ])('accepts %s', async (_description, search, title) => {
    expect(await isFound(search, { title })).toBe(true);
  });

  describe.each([
    'a%c',
    'a_c',
    'a[b]c',
    'a[^x]c',
    'a&c',
    'a#c',
    'a+c',
    "a')",
    'a%62c',
  ])('for %s', search => {
    it('finds that text', async () => {
      expect(await isFound(search, { title: `(${search})` })).toBe(true);
    });

    it('finds no other text', async () => {
      expect(await isFound(search, { title: 'abc a c' })).toBe(false);
    });
  });

  it.each([
    ['dashes', '―'.repeat(200)],
    [
      'distinct words',
      Array.from({ length: 100 }, (_, index) =>
        String.fromCodePoint(0x4e00 + index),
      ).join(' '),
    ],
  ])('accepts the longest text of %s', async (_description, search) => {
    expect(await isFound(search, { title: search })).toBe(true);
  });

  it('finds a case by any text that is its title', async () => {
    const unit = fc.oneof(
      fc.constantFrom(...`%_[]^-'’"&#+?/\\(),;=$ ١`, ' or ', ' and ', '\r\n'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    );
    const titles = fc
      .string({ unit, maxLength: 30 })
      .map(text => text.normalize('NFC'));

    await fc.assert(
      fc.asyncProperty(titles, async title => {
        expect(await isFound(title, { title })).toBe(true);
      }),
      { seed: 31, numRuns: 200 },
    );
  });
});
