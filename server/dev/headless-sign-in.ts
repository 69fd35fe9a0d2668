// The app's tests import this module too, so it uses only Node's built-in modules.
import { createHash, randomBytes } from 'node:crypto';
import { get, type IncomingMessage } from 'node:http';
import { URL, URLSearchParams } from 'node:url';

export const PHONE_REDIRECT_URI = 'app.placard.auth://callback';

/** Performs the browser's part of sign-in, and returns the body for `POST /auth/session`. */
export async function authorizeAs(
  serverUrl: string,
  login: string,
): Promise<{ code: string; codeVerifier: string }> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: PHONE_REDIRECT_URI,
    state: randomBytes(16).toString('base64url'),
    code_challenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
    login_hint: login,
  });
  const { searchParams } = await followRedirects(
    `${serverUrl}/auth/authorize?${query.toString()}`,
    PHONE_REDIRECT_URI,
  );
  const code = searchParams.get('code');
  if (!code) {
    throw new Error(
      `Sign-in as "${login}" returned error=${searchParams.get('error')}`,
    );
  }
  return { code, codeVerifier };
}

/** Follows redirects with cookies, and returns the first URL that starts with `targetPrefix` without requesting it. */
export async function followRedirects(
  startUrl: string,
  targetPrefix: string,
  cookies = new Map<string, string>(),
): Promise<URL> {
  let url = new URL(startUrl);
  while (!url.href.startsWith(targetPrefix)) {
    const { statusCode, headers } = await sendRequest(url, cookies);
    for (const header of headers['set-cookie'] ?? []) {
      cookies.set(header.replace(/=.*/, ''), header.replace(/;.*/, ''));
    }
    if (!headers.location) {
      throw new Error(
        `GET ${url.pathname} returned ${statusCode}, expected a redirect`,
      );
    }
    url = new URL(headers.location, url.href);
  }
  return url;
}

function sendRequest(
  url: URL,
  cookies: Map<string, string>,
): Promise<IncomingMessage> {
  const headers = { cookie: Array.from(cookies.values()).join('; ') };
  return new Promise((resolve, reject) => {
    get(url.href, { headers }, response => resolve(response.resume())).on(
      'error',
      reject,
    );
  });
}
