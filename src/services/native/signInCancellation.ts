// react-native-app-auth has no error code for a closed browser, only these messages.
const CANCELLATION_PATTERNS = [
  // Android.
  /^(User cancelled flow|Data intent is null)$/,
  // iOS: OIDErrorCodeUserCanceledAuthorizationFlow, inside a localized sentence.
  /org\.openid\.appauth\.general\D*-3\b/,
];

/** True if the user closed the browser or cancelled on the provider's page. */
export function isSignInCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    ('code' in error && error.code === 'access_denied') ||
    CANCELLATION_PATTERNS.some(pattern => pattern.test(error.message))
  );
}
