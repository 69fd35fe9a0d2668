import type { BrowserSignIn } from '../../../src/services/auth';
import { SERVER_URL, type PreviewDevice } from './device';

// Read at load, before the navigator replaces the address.
const LOGIN_HINT = new URLSearchParams(location.search).get('login');

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

async function createAuthorizeUrl(
  state: string,
  codeVerifier: string,
): Promise<string> {
  const query = new URLSearchParams({
    redirect_uri: `${location.origin}/auth-callback.html`,
    state,
    code_challenge: await createCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  if (LOGIN_HINT) {
    query.set('login_hint', LOGIN_HINT);
  }
  return `${SERVER_URL}/auth/authorize?${query}`;
}

/** `?login=<account>` in the preview's address skips the account picker. */
export function createIframeSignIn({
  systemSheet,
}: PreviewDevice): BrowserSignIn {
  /** Resolves with the query of the redirect, or null if the user cancels. */
  function waitForRedirect(url: string): Promise<URLSearchParams | null> {
    return new Promise(resolve => {
      function handleRedirect({ detail }: CustomEvent<string>): void {
        systemSheet.setValue(null);
        resolve(new URLSearchParams(detail));
      }

      addEventListener('authredirect', handleRedirect, { once: true });
      systemSheet.setValue({
        title: 'Work account',
        url,
        closeLabel: 'Cancel',
        onClose() {
          removeEventListener('authredirect', handleRedirect);
          resolve(null);
        },
      });
    });
  }

  return {
    async requestAuthorization() {
      const state = crypto.randomUUID();
      const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
      const query = await waitForRedirect(
        await createAuthorizeUrl(state, codeVerifier),
      );
      if (!query) {
        return null;
      }
      const code = query.get('code');
      if (!code || query.get('state') !== state) {
        throw new Error(
          `Authorization failed: ${query.get('error') ?? 'state mismatch'}`,
        );
      }
      return { code, codeVerifier };
    },
  };
}
