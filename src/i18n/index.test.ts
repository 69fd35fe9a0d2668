import { createI18n } from '.';

afterEach(() => jest.restoreAllMocks());

describe('translations', () => {
  it.each([
    "<b>B&B</b> O'Neil / 2",
    '{{lastItem}}',
    '{{leadingItems}}',
    '$t(common.cancel)',
    '$& $1 $$',
  ])('inserts %s unchanged', leadingItems => {
    expect(
      createI18n().t('common.list', { leadingItems, lastItem: 'end' }),
    ).toBe(`${leadingItems} and end`);
  });

  it('isolates the direction of a right-to-left value', () => {
    expect(
      createI18n().t('common.list', {
        leadingItems: 'عمر',
        lastItem: '2 others',
      }),
    ).toBe('\u200e\u2068عمر\u2069 and 2 others');
  });

  it.each([
    [0, '0 cases'],
    [1, '1 case'],
    [2000, '2,000 cases'],
  ])('pluralizes %d without Intl.PluralRules', (count, expected) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    expect(createI18n().t('common.caseCount', { count })).toBe(expected);
  });
});
