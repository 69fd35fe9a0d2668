import type { UserSession } from '../../src/runtime/userSession';
import { reloadCase } from '../../src/sync/cache/caseCache';
import { isSentAutomatically } from '../../src/sync/outbox/itemRules';
import type { OutboxItem } from '../../src/types/outbox';
import {
  listOutboxItems,
  readCachedCase,
} from '../support/phone/runtimeAccess';
import { skipBackoff } from './drain';
import { pickState } from './invariants/timeline';
import { selectOption } from './scenario';
import type { SimulatedUser, Team } from './team';

export interface CommandContext {
  user: SimulatedUser;
  session: UserSession;
  team: Team;
  selector: number;
}

export interface Command {
  name: string;
  /** The frequency, relative to the other commands. */
  weight: number;
  run(context: CommandContext): unknown;
}

export async function discardItem(
  { session, team }: CommandContext,
  item: OutboxItem,
): Promise<void> {
  team.writesById.get(item.id)!.discardedItem = item;
  team.counts.addCount('Decisions', `discard ${item.state}`);
  await session.outbox.discardItem(item.id);
}

/** Re-applies or retries two times in three, and otherwise discards. */
async function resolveItem(
  context: CommandContext,
  item: OutboxItem,
  index: number,
): Promise<void> {
  const { user, session, team, selector } = context;
  const serverCase = readCachedCase(user.phone, item.caseId);
  if (!serverCase || (selector + index) % 3 === 0) {
    await discardItem(context, item);
  } else if (item.state === 'conflict') {
    const write = team.writesById.get(item.id)!;
    write.seenState = pickState(serverCase);
    write.seenItemIds = [];
    team.counts.addCount('Decisions', 're-apply');
    session.outbox.reapplyItem(item.id, serverCase);
  } else {
    team.counts.addCount('Decisions', 'retry');
    session.outbox.retryItems([item.id]);
  }
}

/** Leaves transient failures alone, so that they depend on the automatic requeue. */
async function resolveItems(context: CommandContext): Promise<void> {
  await Promise.all(
    listOutboxItems(context.user.phone)
      .filter(item => !isSentAutomatically(item))
      .map((item, index) => resolveItem(context, item, index)),
  );
}

async function discardPendingItem(context: CommandContext): Promise<void> {
  const pendingItems = listOutboxItems(context.user.phone).filter(
    ({ state, mayBeSaved }) => state === 'pending' && !mayBeSaved,
  );
  const item = selectOption(pendingItems, context.selector);
  if (item) {
    await discardItem(context, item);
  }
}

/** Does not wait for the response, so the read overlaps later writes. */
function openCase({ session, team, selector }: CommandContext): void {
  reloadCase(session, selectOption(team.cases, selector)!.initialCase.id);
}

export function resumeApp({ user }: CommandContext): void {
  user.phone.setForeground(false);
  user.phone.setForeground(true);
}

/** What users do between writes. None of these is a fault. */
export const USER_COMMANDS: Command[] = [
  {
    name: 'wait for the outbox',
    weight: 30,
    run: ({ user }) => skipBackoff(user.phone),
  },
  {
    name: 'go offline',
    weight: 4,
    run: ({ user }) => user.phone.setAirplaneMode(true),
  },
  {
    name: 'go online',
    weight: 8,
    run: ({ user }) => user.phone.setAirplaneMode(false),
  },
  { name: 'resume the app', weight: 3, run: resumeApp },
  { name: 'open a case', weight: 8, run: openCase },
  { name: 'resolve rejections and conflicts', weight: 20, run: resolveItems },
  { name: 'discard a pending item', weight: 4, run: discardPendingItem },
];
