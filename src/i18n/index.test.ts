import { createI18n } from '.';

afterEach(() => jest.restoreAllMocks());

describe('translations', () => {
  it.each([
    "<b>B&B</b> O'Neil / 2",
    '{{last}}',
    '{{others}}',
    '$t(common.cancel)',
    '$& $1 $$',
  ])('inserts %s unchanged', others => {
    expect(createI18n().t('auth.signOut.list', { others, last: 'end' })).toBe(
      `${others} and end`,
    );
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
