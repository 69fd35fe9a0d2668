import type { CaseDetail, Notice } from '../../src/types/api';
import type { OutboxItem, Write } from '../../src/types/outbox';
import { getSession, listOutboxItems } from '../support/phone/runtimeAccess';
import type { SimulatedCase, SimulatedUser, Team } from './team';

/** Timeline entries name owners, and simulated users have unique names. */
export interface ObservedState {
  stage: string | null;
  status: string | null;
  ownerName: string | null;
}

/** A write whose Save succeeded. */
export type SavedWrite = Write & {
  id: string;
  userId: string;
  caseId: string;
  /** The case on screen when the form opened, or at the last Re-apply. */
  seenState: ObservedState;
  /** The user's unsent writes that were on screen with `seenState`. */
  seenItemIds: string[];
  /** The length of the case's timeline in the CRM just before Save. */
  entryCountAtSave: number;
  /** The item as it was when its user discarded it. */
  discardedItem?: OutboxItem;
};

export type WriteHistory = SavedWrite & {
  /** Present if the write is still in its user's outbox. */
  item: OutboxItem | undefined;
  /** True for an upload whose unsent file is on the phone. */
  hasUnsentFile: boolean;
  /** One element for each send; undefined if the server did not answer it. */
  statusCodes: (number | undefined)[];
};

export interface CaseHistory extends SimulatedCase {
  /** Read from the CRM directly, not through the server. */
  finalCase: CaseDetail;
  /** In the order of saving. */
  writes: WriteHistory[];
  notices: Notice[];
}

/** Plain data, so that the invariants share no logic with the app or the server. */
export interface History {
  users: Pick<SimulatedUser, 'id' | 'displayName'>[];
  cases: CaseHistory[];
  reportedErrors: Error[];
}

async function listNotices({ phone }: SimulatedUser): Promise<Notice[]> {
  const notices: Notice[] = [];
  let cursor: string | undefined;
  do {
    const page = await getSession(phone).api.listNotices({ cursor });
    notices.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return notices;
}

function getWriteHistory(write: SavedWrite, { users }: Team): WriteHistory {
  const { phone } = users.find(({ id }) => id === write.userId)!;
  return {
    ...write,
    item: listOutboxItems(phone).find(({ id }) => id === write.id),
    hasUnsentFile:
      write.kind === 'upload' &&
      phone.files.listStoredPaths().includes(write.localFilePath),
    statusCodes: phone.network
      .getRequests()
      .filter(({ headers }) => headers['idempotency-key'] === write.id)
      .map(({ statusCode }) => statusCode),
  };
}

async function readCaseHistory(
  simulatedCase: SimulatedCase,
  team: Team,
): Promise<Omit<CaseHistory, 'notices'>> {
  const caseId = simulatedCase.initialCase.id;
  const finalCase = await team.crm.getCase(caseId);
  await team.crm.waitForWebhooks(caseId);
  const writes = [...team.writesById.values()]
    .filter(write => write.caseId === caseId)
    .map(write => getWriteHistory(write, team));
  return { ...simulatedCase, finalCase, writes };
}

function countEntries(cases: Pick<CaseHistory, 'finalCase'>[]): number {
  return cases.flatMap(({ finalCase }) => finalCase.timeline).length;
}

export async function readHistory(team: Team): Promise<History> {
  const { users } = team;
  const readCases = (): Promise<Omit<CaseHistory, 'notices'>[]> =>
    Promise.all(team.cases.map(entry => readCaseHistory(entry, team)));

  const cases = await readCases();
  const notices = (await Promise.all(users.map(listNotices))).flat();
  // The server can still be executing a cancelled send.
  if (countEntries(await readCases()) !== countEntries(cases)) {
    return readHistory(team);
  }
  return {
    users,
    cases: cases.map(caseHistory => ({
      ...caseHistory,
      notices: notices.filter(
        ({ caseId }) => caseId === caseHistory.finalCase.id,
      ),
    })),
    reportedErrors: users.flatMap(({ phone }) => phone.crashReporter.errors),
  };
}
