import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import type { SessionGrant } from '../../src/auth/models.ts';
import type { Case } from '../../src/cases/models.ts';

const RETRY_DELAY_MS = 20;

/**
 * Writes to `testCase` as an outbox does: one request at a time, repeated with
 * the same key after a lost connection or a 503. Requests alternate between
 * `serverUrls`. Any other failure, such as a 401, ends the load.
 */
export function startWriteLoad(
  serverUrls: string[],
  grant: SessionGrant,
  testCase: Case,
) {
  const load = { entryIds: [], unavailableCount: 0, stop };
  let { accessToken, refreshToken } = grant;
  let baseRowVersion = testCase.rowVersion;
  let requestCount = 0;
  let isStopping = false;
  const controller = new AbortController();
  onTestFinished(() => controller.abort());

  async function sendRequest(path: string, key: string, body: object) {
    const serverUrl = serverUrls[requestCount++ % serverUrls.length];
    const response = await fetch(serverUrl + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json',
        'idempotency-key': key,
      },
      body: JSON.stringify(body),
    });
    return { statusCode: response.status, body: await response.json() };
  }

  async function postUntilAcknowledged(path: string, body: object) {
    const key = randomUUID();
    for (;;) {
      const response = await sendRequest(path, key, body).catch(() => null);
      if (response?.statusCode === 503) {
        load.unavailableCount += 1;
      } else if (response) {
        expect(response.statusCode, response.body.message).toBe(200);
        return response.body;
      }
      await setTimeout(RETRY_DELAY_MS, null, { signal: controller.signal });
    }
  }

  async function postWrite(kind: 'notes' | 'status', body: object) {
    const path = `/cases/${testCase.id}/${kind}`;
    const result = await postUntilAcknowledged(path, body);
    load.entryIds.push(result.entryId);
    baseRowVersion = result.case.rowVersion;
  }

  async function runUntilStopped() {
    while (!isStopping) {
      await postWrite('notes', { text: 'On site' });
      await postWrite('status', { status: 'OnHold', baseRowVersion });
      await postWrite('status', { status: 'Open', baseRowVersion });
      ({ accessToken, refreshToken } = await postUntilAcknowledged(
        '/auth/refresh',
        { refreshToken },
      ));
    }
  }

  function stop() {
    isStopping = true;
    return completion;
  }

  const completion = runUntilStopped();
  return load;
}
