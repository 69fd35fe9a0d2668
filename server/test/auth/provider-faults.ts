import { onTestFinished } from 'vitest';
import type { IdentityProvider } from '../../dev/identity-provider/index.ts';
import type { TestServer } from '../support/test-server.ts';

type Middleware = Parameters<IdentityProvider['interceptTokenRequests']>[0];

/** Wraps the provider's token endpoint until the current test finishes. */
export function interceptTokenRequests(
  { identityProvider }: TestServer,
  middleware: Middleware,
) {
  identityProvider.interceptTokenRequests(middleware);
  onTestFinished(() => identityProvider.interceptTokenRequests(null));
}

export function failTokenRequests(
  server: TestServer,
  statusCode: number,
  body: object | string,
) {
  interceptTokenRequests(server, context => {
    context.status = statusCode;
    context.body = body;
  });
}

/** Suspends token requests until `resume` is called. */
export function suspendTokenRequests(server: TestServer) {
  const suspension = { requestCount: 0, resume: () => {} };
  const resumed = new Promise<void>(resolve => {
    suspension.resume = resolve;
  });
  interceptTokenRequests(server, async (_context, next) => {
    suspension.requestCount += 1;
    await resumed;
    await next();
  });
  return suspension;
}
