import type { FastifyInstance } from 'fastify';

export function postSession(app: FastifyInstance, payload: object) {
  return app.inject({ method: 'POST', url: '/auth/session', payload });
}

export function postRefresh(
  app: FastifyInstance,
  { refreshToken }: { refreshToken: string },
) {
  return app.inject({
    method: 'POST',
    url: '/auth/refresh',
    payload: { refreshToken },
  });
}

export function getCases(
  app: FastifyInstance,
  { accessToken }: { accessToken: string },
) {
  return app.inject({
    url: '/cases',
    headers: { authorization: `Bearer ${accessToken}` },
  });
}
