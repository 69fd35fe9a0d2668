import { isSignInCancellation } from './signInCancellation';

it.each([
  'User cancelled flow',
  'Data intent is null',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'L’opération n’a pas pu s’achever. (org.openid.appauth.general erreur -3).',
])('treats "%s" as a cancellation', message => {
  expect(isSignInCancellation(new Error(message))).toBe(true);
});

it.each([
  'Network error',
  'The operation couldn’t be completed. (org.openid.appauth.general error -5.)',
  'The operation couldn’t be completed. (org.openid.appauth.oauth_authorization error -3.)',
])('treats "%s" as a failure', message => {
  expect(isSignInCancellation(new Error(message))).toBe(false);
});

it("treats the provider's access_denied as a cancellation", () => {
  const error = Object.assign(new Error(), { code: 'access_denied' });

  expect(isSignInCancellation(error)).toBe(true);
});
