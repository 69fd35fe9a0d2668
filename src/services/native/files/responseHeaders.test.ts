import { assertCompleteBody, normalizeHeaders } from './responseHeaders';

it('converts header names to lower case', () => {
  expect(normalizeHeaders({ 'Retry-After': '5', ETag: '"A"' })).toEqual({
    'retry-after': '5',
    etag: '"A"',
  });
});

it('rejects a body that is shorter than Content-Length', () => {
  expect(() => assertCompleteBody({ 'content-length': '10' }, 9)).toThrow(
    'Stored 9 bytes, expected 10',
  );
});

it.each([{ 'content-length': '10' }, {}])(
  'accepts a 10-byte body with the headers %j',
  headers => {
    expect(() => assertCompleteBody(headers, 10)).not.toThrow();
  },
);
