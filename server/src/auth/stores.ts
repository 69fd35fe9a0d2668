import fastifyPlugin from 'fastify-plugin';
import { scheduleCleanup } from '../background-tasks.ts';
import { SessionStore } from './session-store.ts';
import { SignInStore } from './sign-in-store.ts';
import { TokenCipher } from './token-cipher.ts';

declare module 'fastify' {
  interface FastifyInstance {
    tokenCipher: TokenCipher;
    signInStore: SignInStore;
    sessionStore: SessionStore;
  }
}

export const authStoresPlugin = fastifyPlugin(async app => {
  const cipher = new TokenCipher(app.config.tokenEncryptionKey);
  app.decorate('tokenCipher', cipher);
  app.decorate('signInStore', new SignInStore(app.db, cipher));
  app.decorate('sessionStore', new SessionStore(app.db, cipher));

  scheduleCleanup(app, 'deleteExpiredSessions', async () => {
    await app.signInStore.deleteExpiredRows();
    await app.sessionStore.deleteExpiredRows();
  });
});
