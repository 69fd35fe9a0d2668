import { inspect } from 'node:util';
import { describe, expect, it, vi } from 'vitest';
import { MAX_PENDING_REQUESTS } from '../../src/crm/transport.ts';
import {
  buildBatchResponse,
  buildErrorResponse,
  buildJsonResponse,
  buildRowsResponse,
  createClient,
  startHttpServer,
  startMockCrm,
} from './mock-crm.ts';

describe('a request', () => {
  it("carries the user's token and the OData headers", async () => {
    const { crm, requests } = await startMockCrm(buildRowsResponse());

    await crm.listStageRules('user-token');

    expect(requests[0].headers).toMatchObject({
      authorization: 'Bearer user-token',
      accept: 'application/json',
      'odata-maxversion': '4.0',
      'odata-version': '4.0',
      'if-none-match': 'null',
    });
  });

  it("clamps a date to the CRM's range", async () => {
    const { crm, requests } = await startMockCrm(
      buildBatchResponse(buildRowsResponse(), buildRowsResponse()),
    );

    await crm.listCases('token', {
      stages: ['Intake'],
      sort: 'modifiedOn',
      dueFrom: new Date('0001-01-01T00:00:00Z'),
    });

    expect(decodeURIComponent(requests[0].body)).toContain(
      'plc_dueon ge 1753-01-01T00:00:00.000Z',
    );
  });
});

describe('a failure response', () => {
  it.each([
    [401, '', 'unauthorized'],
    [403, '0x80072560', 'unauthorized'],
    [403, '0x80042F09', 'unauthorized'],
    [403, '0x80040225', 'unauthorized'],
    [403, '0x80040220', 'role_not_allowed'],
    [403, 'BlockedByGateway', 'upstream_failed'],
    [302, '', 'upstream_failed'],
    [400, '0x80060888', 'upstream_failed'],
    [404, '0x8006088a', 'upstream_failed'],
    [429, '0x80072322', 'rate_limited'],
    [503, '', 'upstream_failed'],
  ])(
    'with status %i and code %j rejects as %s',
    async (statusCode, crmCode, code) => {
      const { crm } = await startMockCrm(
        buildErrorResponse(statusCode, crmCode),
      );

      await expect(crm.listStageRules('token')).rejects.toMatchObject({ code });
    },
  );

  it.each([
    [{ 'Retry-After': '42' }, 42],
    [{ 'Retry-After': 'soon' }, 5],
    [{}, 5],
  ])(
    'with status 429 and headers %j asks for a delay of %i s',
    async (headers, retryAfterSeconds) => {
      const { crm } = await startMockCrm(
        buildErrorResponse(429, '0x80072322', headers),
      );

      await expect(crm.listStageRules('token')).rejects.toMatchObject({
        details: { retryAfterSeconds },
      });
    },
  );

  it.each([
    ['its message', buildErrorResponse(400, '0x80060888')],
    ['its code', buildErrorResponse(400, 'Harbour')],
    ['invalid JSON', { statusCode: 200, headers: {}, body: 'Harbour Hotel' }],
    ['JSON of another form', buildJsonResponse({ value: 'Harbour Hotel' })],
  ])('does not leak case content from %s', async (_description, response) => {
    const { crm } = await startMockCrm(response);

    const error = await crm.listStageRules('token').catch(reason => reason);

    expect(error.code).toBe('upstream_failed');
    expect(inspect(error)).not.toMatch(/harbour/i);
  });
});

describe('a hanging CRM', () => {
  function sendCalls(crm, callCount: number) {
    return Promise.all(
      Array.from({ length: callCount }, () =>
        crm.listStageRules('token').catch(error => error.code),
      ),
    );
  }

  it('times out when the response body stalls', async () => {
    const baseUrl = await startHttpServer((_request, response) =>
      response.write('{"value":'),
    );

    await expect(
      createClient(baseUrl, 200).listStageRules('token'),
    ).rejects.toMatchObject({ code: 'upstream_timeout' });
  });

  it('has its connection closed at the timeout', async () => {
    const onClose = vi.fn();
    const baseUrl = await startHttpServer(request =>
      request.socket.on('close', onClose),
    );

    await sendCalls(createClient(baseUrl, 1000), 1);

    await vi.waitFor(() => expect(onClose).toHaveBeenCalled(), {
      timeout: 10_000,
    });
  });

  it('times out the calls in the queue too', async () => {
    const crm = createClient(await startHttpServer(() => undefined), 200);

    const errorCodes = await sendCalls(crm, MAX_PENDING_REQUESTS);

    expect(new Set(errorCodes)).toEqual(new Set(['upstream_timeout']));
  });

  it('makes a call beyond the queue limit fail as unavailable', async () => {
    const crm = createClient(await startHttpServer(() => undefined));
    void sendCalls(crm, MAX_PENDING_REQUESTS);

    await expect(crm.listStageRules('token')).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  it('is usable again once it recovers', async () => {
    const listener = vi.fn();
    const crm = createClient(await startHttpServer(listener), 500);
    await sendCalls(crm, MAX_PENDING_REQUESTS);

    listener.mockImplementation((_request, response) =>
      response.end('{"value":[]}'),
    );

    await expect
      .poll(() => sendCalls(crm, 1), { timeout: 20_000 })
      .toEqual([[]]);
  });
});
