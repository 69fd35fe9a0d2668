import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError, isUnauthorized } from '../http/errors.ts';
import { renderPage } from '../http/page.ts';
import { authorizeSchema, completeAuthorizationSchema } from './schemas.ts';
import { generateToken } from './tokens.ts';

interface AppRequest {
  appRedirectUri: string;
  appState: string;
}

const CALLBACK_PATH = '/auth/callback';

const EXPIRED_PAGE = renderPage({
  title: 'This sign-in has expired',
  body: '<p>Close this page and sign in again from Placard.</p>',
});

const UNAVAILABLE_PAGE = renderPage({
  title: 'Couldn’t finish signing in',
  body: '<p>Close this page and try again from Placard in a moment.</p>',
});

/** The browser's part of sign-in: an OAuth flow with the app, around an OpenID Connect flow with the provider. */
export const signInRoutes: FastifyPluginAsyncTypebox = async app => {
  const getCallbackUrl = (): URL =>
    new URL(app.config.publicUrl + CALLBACK_PATH);

  app.get(
    '/auth/authorize',
    { schema: authorizeSchema, exposeHeadRoute: false },
    async ({ query }, reply) => {
      if (!app.config.appRedirectUris.includes(query.redirect_uri)) {
        throw new HttpError(
          'invalid_request',
          'querystring/redirect_uri is not an allowed redirect URI',
        );
      }
      const checks = {
        state: generateToken(),
        nonce: generateToken(),
        codeVerifier: generateToken(),
      };
      const attempt = {
        providerNonce: checks.nonce,
        providerCodeVerifier: checks.codeVerifier,
        appRedirectUri: query.redirect_uri,
        appState: query.state,
        appCodeChallenge: query.code_challenge,
      };
      try {
        const providerUrl = await app.identity.buildAuthorizationUrl(
          getCallbackUrl(),
          checks,
          query.login_hint,
        );
        await app.signInStore.saveAttempt(checks.state, attempt);
        return reply.redirect(providerUrl.href);
      } catch (error) {
        return redirectWithError(reply, attempt, error);
      }
    },
  );

  app.get(
    CALLBACK_PATH,
    {
      schema: completeAuthorizationSchema,
      exposeHeadRoute: false,
      errorHandler: sendErrorPage,
    },
    async (request, reply) => {
      const { state = '' } = request.query;
      const attempt = await app.signInStore.consumeAttempt(state);
      if (!attempt) {
        return sendPage(reply, 400, EXPIRED_PAGE);
      }
      const responseUrl = getCallbackUrl();
      responseUrl.search = new URL(request.url, responseUrl).search;
      try {
        const tokens = await app.identity.exchangeCode(responseUrl, {
          state,
          nonce: attempt.providerNonce,
          codeVerifier: attempt.providerCodeVerifier,
        });
        const code = await app.signInStore.issueCode(
          attempt.appCodeChallenge,
          tokens,
        );
        return redirectToApp(reply, attempt, { code });
      } catch (error) {
        return redirectWithError(reply, attempt, error);
      }
    },
  );
};

function redirectToApp(
  reply: FastifyReply,
  { appRedirectUri, appState }: AppRequest,
  result: { code: string } | { error: string },
): FastifyReply {
  const url = new URL(appRedirectUri);
  for (const [name, value] of Object.entries({ ...result, state: appState })) {
    url.searchParams.set(name, value);
  }
  return reply.redirect(url.href);
}

function redirectWithError(
  reply: FastifyReply,
  appRequest: AppRequest,
  error: unknown,
): FastifyReply {
  if (isUnauthorized(error)) {
    return redirectToApp(reply, appRequest, { error: 'access_denied' });
  }
  reply.log.error({ err: error }, 'Sign-in failed');
  return redirectToApp(reply, appRequest, { error: 'temporarily_unavailable' });
}

/** Handles errors that occur before the app's redirect URI is known. */
function sendErrorPage(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error.statusCode === 400) {
    sendPage(reply, 400, EXPIRED_PAGE);
  } else {
    request.log.error({ err: error }, 'Sign-in failed');
    sendPage(reply, error.statusCode ?? 503, UNAVAILABLE_PAGE);
  }
}

function sendPage(
  reply: FastifyReply,
  statusCode: number,
  html: string,
): FastifyReply {
  return reply.code(statusCode).type('text/html; charset=utf-8').send(html);
}
