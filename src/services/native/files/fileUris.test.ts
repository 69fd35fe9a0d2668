import { convertPathToUri, convertUriToPath } from './fileUris';

it('percent-encodes the characters that would end a URI path', () => {
  expect(convertPathToUri('/cache/Plan #2?.pdf')).toBe(
    'file:///cache/Plan%20%232%3F.pdf',
  );
});

it.each(['/cache/رخصة فندق 1.pdf', '/cache/100% (v2)+final.PDF'])(
  'restores %s from its URI',
  path => {
    expect(convertUriToPath(convertPathToUri(path))).toBe(path);
  },
);

it('rejects a content URI', () => {
  expect(() => convertUriToPath('content://media/1')).toThrow('file://');
});
