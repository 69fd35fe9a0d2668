import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createControlClient } from '../../dev/control/client.ts';
import type { NewCase } from '../../dev/control/types.ts';
import { createFakeCrm } from '../../dev/fake-crm/index.ts';
import { STAGE_RULES } from '../../dev/seed/stage-rules.ts';
import type { SeedData, SeedUser } from '../../dev/seed/types.ts';
import type { NewEntry, Page } from '../../src/crm/crm-client.ts';
import { createDynamicsClient } from '../../src/crm/dynamics-client.ts';

/** Connects the production client to a fake CRM that accepts a user's id as their access token. */
export async function startFakeCrm(seed: Partial<SeedData> = {}) {
  const documentDirectory = await mkdtemp(join(tmpdir(), 'placard-crm-'));
  const fakeCrm = createFakeCrm({
    seed: { teams: [], users: [], cases: [], stageRules: STAGE_RULES, ...seed },
    documentDirectory,
  });
  fakeCrm.setTokenVerifier(token =>
    Promise.resolve({ sub: token, jti: token }),
  );
  const baseUrl = await fakeCrm.listen(0);
  const crm = createDynamicsClient({ baseUrl, timeoutMs: 20_000 });
  const control = createControlClient(baseUrl);
  afterAll(async () => {
    await crm.close();
    await fakeCrm.close();
    await rm(documentDirectory, { recursive: true });
  });

  function createOwnedCase(owner: SeedUser, fields: Partial<NewCase> = {}) {
    return control.createCase({
      teamId: owner.teamId,
      ownerId: owner.id,
      ...fields,
    });
  }

  return { crm, control, fakeCrm, createOwnedCase };
}

export function buildEntry(fields: Partial<NewEntry> = {}): NewEntry {
  return {
    id: randomUUID(),
    caseId: randomUUID(),
    kind: 'note',
    text: '',
    oldValue: null,
    newValue: null,
    capturedAt: null,
    previousOwnerId: null,
    ownerId: null,
    ...fields,
  };
}

export async function listAllPages<Result extends Page<unknown>>(
  getPage: (cursor?: string) => Promise<Result>,
) {
  const pages = [await getPage()];
  while (pages.at(-1).nextCursor !== null) {
    pages.push(await getPage(pages.at(-1).nextCursor));
  }
  return pages;
}

export function getIds(items: { id: string }[]) {
  return items.map(item => item.id);
}
