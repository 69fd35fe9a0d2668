import Fastify from 'fastify';
import { registerControlRoutes } from '../control/routes.ts';
import type { SeedData, SeedUser } from '../seed/types.ts';
import {
  AccessTokenRegistry,
  type TokenClaims,
  type TokenVerifier,
} from './access-tokens.ts';
import { FaultRegistry } from './faults.ts';
import type { FakeCrmState, RevocationListener } from './state.ts';
import { createSeededStore } from './store/seed-loader.ts';
import { registerWebApiRoutes } from './web-api/routes.ts';
import {
  WebhookSender,
  type WebhookTarget,
} from './webhooks/webhook-sender.ts';

/** An in-memory CRM that serves the OData Web API and the control API. */
export interface FakeCrm {
  /** Listens on loopback and resolves the origin. `port` 0 selects an ephemeral port. */
  listen: (port: number) => Promise<string>;
  /** Until this is called, every Web API request gets 401. */
  setTokenVerifier: (verifyToken: TokenVerifier) => void;
  /** Until this is called, no webhook is sent. */
  setWebhookTarget: (target: WebhookTarget) => void;
  findUserById: (userId: string) => SeedUser | undefined;
  findUserByLogin: (login: string) => SeedUser | undefined;
  /** Excludes the users that the control API created. */
  listSeededUsers: () => SeedUser[];
  /** The control API awaits `listener` before it answers `revokeGrants`. */
  onGrantsRevoked: (listener: RevocationListener) => void;
  /** Lets `expireAccessTokens` expire a token that was issued but not yet used. */
  recordAccessToken: (claims: TokenClaims) => void;
  close: () => Promise<void>;
}

interface FakeCrmOptions {
  seed: SeedData;
  /** Receives the contents of the documents that the control API creates. */
  documentDirectory: string;
}

export function createFakeCrm({
  seed,
  documentDirectory,
}: FakeCrmOptions): FakeCrm {
  const store = createSeededStore(seed);
  const seededUserIds = seed.users.map(user => user.id);
  const state: FakeCrmState = {
    store,
    accessTokens: new AccessTokenRegistry(),
    faults: new FaultRegistry(),
    webhooks: new WebhookSender(store),
    requestCountsByUserId: new Map(),
    revocationListeners: [],
    documentDirectory,
  };

  const app = Fastify({
    logger: { level: 'error' },
    forceCloseConnections: true,
  });
  registerWebApiRoutes(app, state);
  registerControlRoutes(app, state);
  app.addHook('onClose', () => state.webhooks.close());

  return {
    listen: port => app.listen({ host: '127.0.0.1', port }),
    setTokenVerifier: verifyToken => {
      state.accessTokens.setVerifier(verifyToken);
    },
    setWebhookTarget: target => {
      state.webhooks.setTarget(target);
    },
    findUserById: userId => store.usersById.get(userId),
    findUserByLogin: login =>
      [...store.usersById.values()].find(user => user.login === login),
    listSeededUsers: () =>
      seededUserIds.flatMap(userId => store.usersById.get(userId) ?? []),
    onGrantsRevoked: listener => {
      state.revocationListeners.push(listener);
    },
    recordAccessToken: claims => {
      state.accessTokens.recordToken(claims);
    },
    close: () => app.close(),
  };
}
