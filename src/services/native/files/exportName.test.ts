import fc from 'fast-check';
import { getExportName } from './exportName';

it.each([
  ['رخصة فندق 1.pdf', 'application/pdf'],
  ['Plan (v2) FINAL.PDF', 'application/pdf'],
  ['Lobby.jpeg', 'image/jpeg'],
])('keeps the name %s', (fileName, mimeType) => {
  expect(getExportName({ fileName, mimeType })).toBe(fileName);
});

it('adds the extension of the MIME type if it is missing', () => {
  expect(getExportName({ fileName: 'Exit 1.2', mimeType: 'image/jpeg' })).toBe(
    'Exit 1.2.jpg',
  );
});

it('replaces path separators and reserved characters', () => {
  expect(
    getExportName({ fileName: '../a/b: c?.pdf', mimeType: 'application/pdf' }),
  ).toBe('_a_b_ c_.pdf');
});

it('truncates a long name and keeps its extension', () => {
  const fileName = `${'ر'.repeat(250)}.pdf`;

  expect(getExportName({ fileName, mimeType: 'application/pdf' })).toBe(
    `${'ر'.repeat(120)}.pdf`,
  );
});

it('returns one visible path segment of at most 255 bytes for any name', () => {
  const codeUnit = fc.nat(0xffff).map(code => String.fromCharCode(code));
  const unit = fc.oneof(codeUnit, fc.constantFrom('.', '/', ' '));

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), fileName => {
      const name = getExportName({ fileName, mimeType: 'image/png' });

      expect(name).toMatch(/^[^./][^/]*\.png$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
