import { setTimeout as delay } from 'node:timers/promises';
import type { FaultEffect } from '../../server/dev/control/types';
import { listOutboxItems } from '../support/phone/runtimeAccess';
import {
  discardItem,
  resumeApp,
  type Command,
  type CommandContext,
} from './commands';
import { skipBackoff } from './drain';

const ANY_REQUEST = '';
const WRITE_REQUEST = 'POST /cases/';
const REQUEST_TIMEOUT_MS = 20_000;
const MAX_SEND_COUNT = 6;
const HOUR_MS = 60 * 60 * 1000;

/** Waits for about the duration of one request, so that a fault can interrupt it in any phase. */
function delayFault({ selector }: CommandContext): Promise<void> {
  return delay(selector % 20);
}

function createCrmFault(name: string, effect: FaultEffect): Command {
  return {
    name,
    weight: 1,
    run: ({ user, team, selector }) =>
      team.crm.addFault({
        ...effect,
        userId: user.id,
        target: selector % 2 === 0 ? 'any' : 'commit',
        count: 1,
      }),
  };
}

function delayRead(context: CommandContext): void {
  const { release } = context.user.phone.network.holdResponse('GET /case');
  resumeApp(context);
  setTimeout(release, context.selector % 200);
}

async function expireRequests(context: CommandContext): Promise<void> {
  await delayFault(context);
  context.user.phone.clock.advance(REQUEST_TIMEOUT_MS);
}

async function exhaustRetries({ user }: CommandContext): Promise<void> {
  user.phone.network.failRequest(WRITE_REQUEST, 500, MAX_SEND_COUNT);
  for (let sendCount = 0; sendCount < MAX_SEND_COUNT; sendCount += 1) {
    await skipBackoff(user.phone);
  }
}

async function cancelSend(context: CommandContext): Promise<void> {
  await delayFault(context);
  const item = listOutboxItems(context.user.phone).find(
    ({ state, mayBeSaved }) => state === 'sending' || mayBeSaved,
  );
  if (item) {
    await discardItem(context, item);
  }
}

async function restartApp(context: CommandContext): Promise<void> {
  const { user, team } = context;
  await delayFault(context);
  const isSending = listOutboxItems(user.phone).some(
    ({ state }) => state === 'sending',
  );
  team.counts.addCount(
    'Restarts',
    isSending ? 'during a send' : 'between sends',
  );
  await user.phone.restart();
}

export const FAULTS: Command[] = [
  {
    name: 'dropped request',
    weight: 2,
    run: ({ user }) => user.phone.network.dropRequest(ANY_REQUEST),
  },
  {
    name: 'dropped response',
    weight: 4,
    run: ({ user }) => user.phone.network.dropResponse(ANY_REQUEST),
  },
  { name: 'delayed read', weight: 2, run: delayRead },
  { name: 'timeout', weight: 1, run: expireRequests },
  { name: 'outage', weight: 1, run: exhaustRetries },
  {
    name: 'expired token',
    weight: 2,
    run: ({ user, team }) => team.crm.expireAccessTokens(user.id),
  },
  {
    name: 'forced sign-in',
    weight: 1,
    run: ({ user, team }) => team.crm.revokeGrants(user.id),
  },
  createCrmFault('CRM 429', { kind: 'status', statusCode: 429 }),
  createCrmFault('CRM 500', { kind: 'status', statusCode: 500 }),
  createCrmFault('CRM 503', { kind: 'status', statusCode: 503 }),
  createCrmFault('CRM delay', { kind: 'delay', delayMs: 100 }),
  createCrmFault('CRM dropped response', { kind: 'dropResponse' }),
  {
    name: 'clock skew',
    weight: 1,
    run: ({ user, selector }) =>
      user.phone.clock.setSkew(((selector % 49) - 24) * HOUR_MS),
  },
  { name: 'cancelled send', weight: 1, run: cancelSend },
  { name: 'restart', weight: 3, run: restartApp },
];
