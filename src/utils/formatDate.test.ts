import { createI18n } from '../i18n';
import { formatDateTime, getDayOffset } from './formatDate';

const { t } = createI18n();
const now = new Date(2027, 0, 8, 0, 30).getTime();

describe('formatDateTime', () => {
  it.each([
    ['00:05', new Date(2027, 0, 8, 0, 5)],
    ['Yesterday, 23:59', new Date(2027, 0, 7, 23, 59)],
    ['9 Dec, 16:20', new Date(2026, 11, 9, 16, 20)],
    ['8 Jan 2026, 10:05', new Date(2026, 0, 8, 10, 5)],
  ])('returns "%s"', (expected, date) => {
    expect(formatDateTime(date.toISOString(), now, t)).toBe(expected);
  });
});

describe('getDayOffset', () => {
  it('counts calendar days, not periods of 24 hours', () => {
    expect(getDayOffset(new Date(2027, 0, 6, 23, 59).getTime(), now)).toBe(-2);
  });
});
