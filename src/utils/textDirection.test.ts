import { getTextDirectionStyle } from './textDirection';

describe('getTextDirectionStyle', () => {
  it.each([
    ['تم فحص مخارج الطوارئ', 'right'],
    ['12. «تم الفحص» OK', 'right'],
    ['הבדיקה הושלמה', 'right'],
    ['Sign reads فندق', 'left'],
    ['١٢٣ rooms', 'left'],
    ['', 'left'],
  ])('aligns "%s" %s', (text, expected) => {
    expect(getTextDirectionStyle(text).textAlign).toBe(expected);
  });
});
