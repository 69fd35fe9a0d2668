import { gunzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const officer = await server.signIn('officer');

describe('headers', () => {
  it('sends the server time in epoch milliseconds', async () => {
    vi.setSystemTime(1_800_000_000_123);
    onTestFinished(() => vi.useRealTimers());

    const response = await server.app.inject('/health/live');

    expect(response.headers['x-server-time']).toBe('1800000000123');
  });

  it.each([
    ['HEAD', '/health/live'],
    ['GET', '/health/ready'],
    ['GET', '/auth/callback'],
    ['GET', '/cases'],
  ])('sends the server time for an anonymous %s %s', async (method, url) => {
    const response = await server.app.inject({ method, url });

    expect(response.headers['x-server-time']).toMatch(/^\d{13}$/);
  });

  it('sends the server time with a 304', async () => {
    const { etag } = (await officer.get('/caseload')).headers;

    const response = await officer.get('/caseload', {
      headers: { 'if-none-match': etag },
    });

    expect(response.statusCode).toBe(304);
    expect(response.headers['x-server-time']).toMatch(/^\d{13}$/);
  });

  it.each(['/cases', '/caseload'])('forbids caching of %s', async url => {
    expect((await officer.get(url)).headers['cache-control']).toBe('no-store');
  });

  it('sends security headers', async () => {
    expect((await officer.get('/cases')).headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  });
});

describe('compression', () => {
  const headers = { 'accept-encoding': 'gzip, deflate, br' };

  it('compresses a large JSON response', async () => {
    const { id } = await server.control.createCase({
      teamId: officer.user.teamId,
      ownerId: officer.user.id,
      notes: Array.from({ length: 20 }, () => 'Site visit. '.repeat(100)),
    });

    const response = await officer.get(`/cases/${id}`, { headers });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(JSON.parse(gunzipSync(response.rawPayload).toString()).id).toBe(id);
  });

  it('leaves a small response uncompressed', async () => {
    const response = await officer.get('/app-release', { headers });

    expect(response.headers).not.toHaveProperty('content-encoding');
  });
});
