import { eq } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { expect, it, onTestFinished } from 'vitest';
import { notices } from '../../src/notices/tables.ts';
import { createNoticeFixtures } from '../notices/fixtures.ts';
import { createPushFixtures, registerDevice } from '../push/fixtures.ts';
import {
  interruptDatabase,
  restoreDatabase,
} from '../support/database-outage.ts';
import { spawnInstance } from '../support/processes.ts';
import { startTestServer } from '../support/test-server.ts';
import { startWriteLoad } from './write-load.ts';

/** The push jobs of a killed worker are released after up to 45 s. */
const POLL_OPTIONS = { timeout: 120_000 };

const server = await startTestServer();
const { createTeam } = createNoticeFixtures(server);
const { openStream } = createPushFixtures(server);

async function createTeamWithDevice(webhookDelivery) {
  const team = await createTeam();
  await server.control.setWebhookDelivery(team.testCase.id, webhookDelivery);
  return { ...team, officer: await registerDevice(team.officer) };
}

/** Closes the in-process instance, so that its worker runs none of the jobs. */
async function replaceServerWithProcesses() {
  await server.app.close();
  const instances = await Promise.all([
    spawnInstance(server),
    spawnInstance(server),
  ]);
  server.fakeCrm.setWebhookTarget({
    url: `${instances[1].serverUrl}/crm/events`,
    secret: server.app.config.crmWebhookSecret,
  });
  return instances;
}

function waitForIncrease(loads, getCount) {
  return Promise.all(
    loads.map(load =>
      expect
        .poll(() => getCount(load), POLL_OPTIONS)
        .toBeGreaterThan(getCount(load) + 10),
    ),
  );
}

async function expectEachWriteOnce(db, caseId, { entryIds }, stream) {
  const listSorted = (items, field) => items.map(item => item[field]).sort();
  const { timeline } = await server.control.getCase(caseId);
  const noticeRows = await db
    .select()
    .from(notices)
    .where(eq(notices.caseId, caseId));

  expect(listSorted(timeline, 'id')).toEqual(entryIds.toSorted());
  expect(listSorted(noticeRows, 'sourceId')).toEqual(entryIds.toSorted());
  await expect
    .poll(() => listSorted(stream.getMessages(), 'noticeId'), POLL_OPTIONS)
    .toEqual(listSorted(noticeRows, 'id'));
}

it(
  'gives each write one entry, notice and push across a killed instance and a database outage',
  { timeout: 300_000 },
  async () => {
    const teams = await Promise.all(
      ['never', 'never', 'once', 'twice'].map(createTeamWithDevice),
    );
    const [first, second] = await replaceServerWithProcesses();
    const streams = await Promise.all(
      teams.map(({ officer }) => openStream(officer, second)),
    );
    const loads = teams.map(({ supervisor, testCase }) =>
      startWriteLoad([first.serverUrl, second.serverUrl], supervisor, testCase),
    );
    await waitForIncrease(loads, load => load.entryIds.length);

    first.child.kill('SIGKILL');
    await waitForIncrease(loads, load => load.entryIds.length);
    await interruptDatabase(server);
    await waitForIncrease(loads, load => load.unavailableCount);
    await restoreDatabase(server);
    await waitForIncrease(loads, load => load.entryIds.length);
    await Promise.all(loads.map(load => load.stop()));

    const db = drizzle(server.app.config.databaseUrl);
    onTestFinished(() => db.$client.end());
    for (const [index, { testCase }] of teams.entries()) {
      await expectEachWriteOnce(db, testCase.id, loads[index], streams[index]);
    }
  },
);
