import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { createDevConfig } from './dev-config.ts';
import { buildDevApp } from './server-instance.ts';

// An app that does not listen connects to none of these addresses.
const app = await buildDevApp(
  createDevConfig({
    DATABASE_URL: 'postgres://database.invalid',
    DOCUMENT_DIRECTORY: tmpdir(),
    CRM_URL: 'https://crm.invalid',
    OIDC_ISSUER: 'https://identity.invalid',
    OIDC_CLIENT_ID: 'unused',
    OIDC_CLIENT_SECRET: 'unused',
    OIDC_SCOPE: 'openid',
  }),
);
await app.ready();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
