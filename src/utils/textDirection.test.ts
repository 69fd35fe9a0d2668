import { getTextDirectionStyle, joinCaption } from './textDirection';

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

describe('joinCaption', () => {
  it.each([
    ['Omar Haddad', 'Omar Haddad · 6 Jan'],
    ['عمر حداد', '\u200e\u2068عمر حداد\u2069 · 6 Jan'],
  ])('keeps the date after "%s"', (name, expected) => {
    expect(joinCaption(name, '6 Jan')).toBe(expected);
  });
});
