// react-native-app-auth has no error code for cancellation, only these messages.
const CANCELLATION_PATTERNS = [
  // Android.
  /^(User cancelled flow|Data intent is null)$/,
  // iOS: OIDErrorCodeUserCanceledAuthorizationFlow, inside a localized sentence.
  /org\.openid\.appauth\.general\D*-3\b/,
];

export function isSignInCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    CANCELLATION_PATTERNS.some(pattern => pattern.test(error.message))
  );
}
