import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildMetricsApp } from '../../src/plugins/metrics.ts';
import { startTestServer } from '../support/test-server.ts';

const { app } = await startTestServer();

it('counts requests by route pattern and status', async () => {
  await app.inject(`/cases/${randomUUID()}`);

  const response = await buildMetricsApp(app).inject('/metrics');

  expect(response.body).toContain(
    'http_request_duration_seconds_count{method="GET",route="/cases/:id",status_code="401"} 1',
  );
});

it('serves no metrics on the public port', async () => {
  expect((await app.inject('/metrics')).statusCode).toBe(404);
});
