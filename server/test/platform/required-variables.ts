export const REQUIRED_VARIABLES = {
  PUBLIC_URL: 'https://placard.invalid',
  DATABASE_URL: 'postgres://database.invalid/placard',
  DOCUMENT_DIRECTORY: '/var/lib/placard',
  CRM_URL: 'https://crm.invalid',
  CRM_WEBHOOK_SECRET: 'cd'.repeat(32),
  OIDC_ISSUER: 'https://identity.invalid/tenant/v2.0',
  OIDC_CLIENT_ID: 'client-id',
  OIDC_CLIENT_SECRET: 'client-secret',
  OIDC_SCOPE: 'openid offline_access https://crm.invalid/.default',
  TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32),
};
