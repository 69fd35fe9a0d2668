import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jwtVerify, SignJWT } from 'jose';
import { afterAll } from 'vitest';
import { createControlClient } from '../../dev/control/client.ts';
import { createFakeCrm } from '../../dev/fake-crm/index.ts';
import { ENTRY_KIND_CHOICES, STAGE_CHOICES } from '../../src/crm/mapping.ts';

export const CASES_URL = 'plc_cases?$select=plc_title';

export function createNoteOperation(caseId, entryId = randomUUID()) {
  return {
    method: 'POST',
    url: 'plc_timelineentries',
    body: {
      plc_timelineentryid: entryId,
      plc_kind: ENTRY_KIND_CHOICES.note,
      'plc_case@odata.bind': `/plc_cases(${caseId})`,
    },
  };
}

export function createUpdateOperation(
  { id, rowVersion },
  body = { plc_stage: STAGE_CHOICES.Review },
) {
  return {
    method: 'PATCH',
    url: `plc_cases(${id})`,
    headers: [`If-Match: ${rowVersion}`],
    body,
  };
}

function serializeOperation(
  { method = 'GET', url, headers = [], body },
  index,
) {
  return [
    'Content-Type: application/http',
    'Content-Transfer-Encoding: binary',
    `Content-ID: ${index + 1}`,
    '',
    `${method} /api/data/v9.2/${encodeURI(url)} HTTP/1.1`,
    'Content-Type: application/json',
    ...headers,
    '',
    JSON.stringify(body),
  ].join('\r\n');
}

/** An array among `parts` is a change set. */
export function serializeBatch(parts, boundary = 'batch') {
  const sections = parts.map((part, index) =>
    Array.isArray(part)
      ? `Content-Type: multipart/mixed; boundary=changeset\r\n\r\n${serializeBatch(part, 'changeset')}`
      : serializeOperation(part, index),
  );
  return `${sections.map(section => `--${boundary}\r\n${section}\r\n`).join('')}--${boundary}--\r\n`;
}

/** Starts a fake CRM without users that closes after the test file. */
export async function startFakeCrm(cases = []) {
  const signingKey = randomBytes(32);
  const documentDirectory = await mkdtemp(join(tmpdir(), 'placard-fake-crm-'));
  const crm = createFakeCrm({
    seed: { teams: [], users: [], stageRules: [], cases },
    documentDirectory,
  });
  crm.setTokenVerifier(
    async token => (await jwtVerify(token, signingKey)).payload,
  );
  const crmUrl = await crm.listen(0);
  const control = createControlClient(crmUrl);
  afterAll(async () => {
    await crm.close();
    await rm(documentDirectory, { recursive: true });
  });

  async function createClient(userId, key = signingKey) {
    const claims = { sub: userId, jti: randomUUID() };
    crm.recordAccessToken(claims);
    const token = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .sign(key);
    const sendRequest = (url, body?) =>
      fetch(`${crmUrl}/api/data/v9.2/${encodeURI(url)}`, {
        method: body ? 'POST' : 'GET',
        headers: {
          Authorization: `Bearer ${token}`,
          Accept: 'application/json',
          'OData-MaxVersion': '4.0',
          'OData-Version': '4.0',
          'If-None-Match': 'null',
          'Content-Type': 'multipart/mixed; boundary=batch',
        },
        body,
      });
    return {
      sendRequest,
      sendBatch: parts => sendRequest('$batch', serializeBatch(parts)),
      getStatus: async (url = 'WhoAmI') => (await sendRequest(url)).status,
      listRows: async url => (await (await sendRequest(url)).json()).value,
    };
  }

  async function createUser(role, teamId?) {
    const user = await control.createUser({ role, teamId });
    const createCase = (fields = {}) =>
      control.createCase({ teamId: user.teamId, ownerId: user.id, ...fields });
    return { ...user, ...(await createClient(user.id)), createCase };
  }

  return { crm, control, createClient, createUser };
}
