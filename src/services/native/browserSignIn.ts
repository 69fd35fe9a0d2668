import { authorize } from 'react-native-app-auth';
import type { AuthorizationResult, BrowserSignIn } from '../auth';
import { isSignInCancellation } from './signInCancellation';

async function runAuthorization(
  serverUrl: string,
): Promise<AuthorizationResult> {
  const { authorizationCode, codeVerifier } = await authorize({
    serviceConfiguration: {
      authorizationEndpoint: `${serverUrl}/auth/authorize`,
      tokenEndpoint: `${serverUrl}/auth/session`,
    },
    clientId: 'placard',
    redirectUrl: 'app.placard.auth://callback',
    scopes: [],
    useNonce: false,
    skipCodeExchange: true,
    // Leaves no corporate session in the browser of a shared phone.
    iosPrefersEphemeralSession: true,
    androidPrefersEphemeralSession: true,
  });
  if (!codeVerifier) {
    throw new Error('The authorization result has no codeVerifier');
  }
  return { code: authorizationCode, codeVerifier };
}

export function createBrowserSignIn(serverUrl: string): BrowserSignIn {
  return {
    async requestAuthorization() {
      try {
        return await runAuthorization(serverUrl);
      } catch (error) {
        if (isSignInCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
