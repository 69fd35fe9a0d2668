import type { FastifyPluginCallbackTypebox } from '@fastify/type-provider-typebox';
import type { FastifyInstance } from 'fastify';
import { IdParams } from '../../src/http/schemas.ts';
import type { FakeCrmState } from '../fake-crm/state.ts';
import { getCaseDetail, listOpenCases } from './case-detail.ts';
import { applyOfficeChange, createCase } from './cases.ts';
import { getExistingRow } from './rows.ts';
import {
  FaultBody,
  FaultQuery,
  NewCaseBody,
  NewUserBody,
  OfficeChangeBody,
  RoleBody,
  WebhookDeliveryBody,
} from './schemas.ts';
import { createUser, getUser } from './users.ts';

type ControlPlugin = FastifyPluginCallbackTypebox<{ state: FakeCrmState }>;

const ID_ROUTE_OPTIONS = { schema: { params: IdParams } };
const ROLE_ROUTE_OPTIONS = { schema: { params: IdParams, body: RoleBody } };

const userRoutes: ControlPlugin = (app, { state }, done) => {
  const { store, accessTokens, revocationListeners, requestCountsByUserId } =
    state;

  app.get('/users', () => [...store.usersById.values()]);

  app.post('/users', { schema: { body: NewUserBody } }, ({ body }) =>
    createUser(store, body),
  );

  app.put('/users/:id/role', ROLE_ROUTE_OPTIONS, ({ params, body }, reply) => {
    getUser(store, params.id).role = body.role;
    return reply.code(204).send();
  });

  app.put('/teams/:id/role', ROLE_ROUTE_OPTIONS, ({ params, body }, reply) => {
    getExistingRow(store.tables.teams, params.id);
    store.rolesByTeamId.set(params.id, body.role);
    return reply.code(204).send();
  });

  app.delete(
    '/users/:id/access-tokens',
    ID_ROUTE_OPTIONS,
    ({ params }, reply) => {
      accessTokens.expireTokens(getUser(store, params.id).id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/users/:id/grants',
    ID_ROUTE_OPTIONS,
    async ({ params }, reply) => {
      const user = getUser(store, params.id);
      for (const notifyListener of revocationListeners) {
        await notifyListener(user.id);
      }
      accessTokens.expireTokens(user.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/users/:id/request-count',
    ID_ROUTE_OPTIONS,
    ({ params }) =>
      requestCountsByUserId.get(getUser(store, params.id).id) ?? 0,
  );

  done();
};

const caseRoutes: ControlPlugin = (app, { state }, done) => {
  const { store, webhooks } = state;

  app.get('/teams/:id/cases', ID_ROUTE_OPTIONS, ({ params }) =>
    listOpenCases(store, params.id),
  );

  app.post('/cases', { schema: { body: NewCaseBody } }, async ({ body }) =>
    getCaseDetail(store, await createCase(state, body)),
  );

  app.get('/cases/:id', ID_ROUTE_OPTIONS, ({ params }) =>
    getCaseDetail(store, params.id),
  );

  app.patch(
    '/cases/:id',
    { schema: { params: IdParams, body: OfficeChangeBody } },
    async ({ params, body }) => {
      await applyOfficeChange(state, params.id, body);
      return getCaseDetail(store, params.id);
    },
  );

  app.put(
    '/cases/:id/webhook-delivery',
    { schema: { params: IdParams, body: WebhookDeliveryBody } },
    ({ params, body }, reply) => {
      getExistingRow(store.tables.cases, params.id);
      webhooks.setDelivery(params.id, body.delivery);
      return reply.code(204).send();
    },
  );

  app.get(
    '/cases/:id/webhook-completion',
    ID_ROUTE_OPTIONS,
    async ({ params }, reply) => {
      await webhooks.waitForWebhooks(params.id);
      return reply.code(204).send();
    },
  );

  done();
};

const faultRoutes: ControlPlugin = (app, { state }, done) => {
  app.post('/faults', { schema: { body: FaultBody } }, ({ body }, reply) => {
    state.faults.addFault(body);
    return reply.code(204).send();
  });

  app.delete(
    '/faults',
    { schema: { querystring: FaultQuery } },
    ({ query }, reply) => {
      state.faults.clearFaults(query.userId);
      return reply.code(204).send();
    },
  );

  done();
};

export function registerControlRoutes(
  app: FastifyInstance,
  state: FakeCrmState,
): void {
  for (const routes of [userRoutes, caseRoutes, faultRoutes]) {
    app.register(routes, { prefix: '/control', state });
  }
}
