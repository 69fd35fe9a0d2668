import type { NewCase } from '../../dev/control/types.ts';
import type { Role } from '../../src/auth/models.ts';
import { DAY_MS } from '../../src/cases/dates.ts';
import type { Case } from '../../src/cases/models.ts';
import type { TestClient } from '../support/test-client.ts';
import type { TestServer } from '../support/test-server.ts';

export function getRelativeDate(dayOffset: number) {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString();
}

/** Posts a stage, status or assign write that is based on the version of `baseCase`. */
export function postChange(
  client: TestClient,
  baseCase: Case,
  kind: 'stage' | 'status' | 'assign',
  body: object,
  headers = {},
) {
  return client.post(
    `/cases/${baseCase.id}/${kind}`,
    { baseRowVersion: baseCase.rowVersion, ...body },
    { headers },
  );
}

export function postKeyedNote(client: TestClient, caseId: string, key: string) {
  return client.post(
    `/cases/${caseId}/notes`,
    { text: 'On site' },
    { headers: { 'idempotency-key': key } },
  );
}

/** Follows `nextCursor` and returns the response of every page. */
export async function fetchPages(client: TestClient, url: string, query = {}) {
  const response = await client.get(url, { query });
  const cursor = response.json().nextCursor;
  return cursor
    ? [response, ...(await fetchPages(client, url, { ...query, cursor }))]
    : [response];
}

export function createCaseFixtures({ control, signIn }: TestServer) {
  /** Creates a case in the team of `client`, who owns it unless `overrides` says otherwise. */
  function createCase(client: TestClient, overrides: Partial<NewCase> = {}) {
    const { id, teamId } = client.user;
    return control.createCase({ teamId, ownerId: id, ...overrides });
  }

  function createCases(client: TestClient, overridesList: Partial<NewCase>[]) {
    return Promise.all(
      overridesList.map(overrides => createCase(client, overrides)),
    );
  }

  async function signInWithCase(role: Role, overrides?: Partial<NewCase>) {
    const client = await signIn(role);
    return { client, ownCase: await createCase(client, overrides) };
  }

  function createColleague(
    client: TestClient,
    role: Role | null = 'officer',
    displayName?: string,
  ) {
    return control.createUser({
      role,
      teamId: client.user.teamId,
      displayName,
    });
  }

  async function countRoundTrips(
    client: TestClient,
    action: () => Promise<unknown>,
  ) {
    const initialCount = await control.getRequestCount(client.user.id);
    await action();
    return (await control.getRequestCount(client.user.id)) - initialCount;
  }

  return {
    createCase,
    createCases,
    signInWithCase,
    createColleague,
    countRoundTrips,
  };
}
