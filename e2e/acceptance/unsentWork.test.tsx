import { randomUUID } from 'node:crypto';
import { getUnsentFilePath } from '../../src/sync/files/filePaths';
import {
  createCase,
  createPdf,
  crm,
  renderApp,
  waitForTimeline,
  waitUntil,
} from '../support';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import {
  enqueueNote,
  enqueueWrite,
  listOutboxItems,
  readCachedCase,
} from '../support/phone/runtimeAccess';

const NOTE_REQUEST = /POST .*\/notes/;
const NOTE_TEXT = 'Extinguisher missing at the kitchen tent.';
const FAILED_NOTE_ROW = 'Note, Red Dunes Camp, Couldn’t send';

async function openSettings(fields) {
  const context = await createSyncedPhone({
    title: 'Red Dunes Camp',
    ...fields,
  });
  const app = renderApp(context.phone);
  await app.press('Settings');
  return { ...context, app };
}

/** Runs `enqueueWrites` offline, then reconnects after `officeChange`. */
async function sendAfterOfficeChange(
  { phone, user, caseId },
  officeChange,
  enqueueWrites,
) {
  phone.setAirplaneMode(true);
  await enqueueWrites();
  await crm.changeCase(caseId, { actorId: user.id, ...officeChange });
  phone.setAirplaneMode(false);
}

async function openWithRejectedNote() {
  const context = await openSettings();
  await sendAfterOfficeChange(context, { ownerId: null }, () =>
    enqueueNote(context.phone, context.caseId, NOTE_TEXT),
  );
  await context.app.findControl(FAILED_NOTE_ROW);
  return context;
}

async function openRejectedUpload({ name: fileName, mimeType, buffer }) {
  const context = await openSettings();
  const { app, phone, user, caseId } = context;
  const localFilePath = getUnsentFilePath(user.id, {
    id: randomUUID(),
    mimeType,
  });
  await phone.files.importFile(
    phone.files.writeTemporaryFile(buffer, '.pdf'),
    localFilePath,
  );
  await sendAfterOfficeChange(context, { stage: 'Decision' }, () =>
    enqueueWrite(phone, caseId, {
      kind: 'upload',
      localFilePath,
      payload: {
        category: 'Other',
        fileName,
        mimeType,
        sizeBytes: buffer.length,
      },
    }),
  );
  await app.press(`${fileName}, Red Dunes Camp, Couldn’t send`);
  return context;
}

async function exhaustRetries(phone) {
  for (const delayMs of [2_000, 4_000, 8_000, 16_000, 32_000]) {
    await phone.clock.fireTimer(delayMs);
  }
}

describe('a rejected write', () => {
  it('fails once and shows its content and reason', async () => {
    const { app, phone } = await openWithRejectedNote();
    phone.clock.advance(10 * 60_000);

    await app.press(FAILED_NOTE_ROW);

    expect(
      await app.findByText(/no longer available to you/),
    ).toBeOnTheScreen();
    expect(app.getByText(NOTE_TEXT)).toBeOnTheScreen();
    expect(phone.network.getRequests(NOTE_REQUEST)).toHaveLength(1);
  });

  it('puts a badge on the Settings tab', async () => {
    const { app } = await openWithRejectedNote();

    expect(
      await app.findControl('Settings, 1 change needs attention'),
    ).toBeOnTheScreen();
  });

  it('lets the user copy its text', async () => {
    const { app, phone } = await openWithRejectedNote();
    await app.press(FAILED_NOTE_ROW);

    await app.press('Copy text');

    expect(phone.systemActions).toEqual([
      { name: 'copyText', argument: NOTE_TEXT },
    ]);
  });

  it('lets the user share its file', async () => {
    const pdf = createPdf({ name: 'Plan.pdf' });
    const { app, phone } = await openRejectedUpload(pdf);

    await app.press('Share file');

    const sharedFile = await waitUntil(() => phone.files.sharedFiles[0]);
    expect(sharedFile.fileName).toBe('Plan.pdf');
    expect(sharedFile.buffer.equals(pdf.buffer)).toBe(true);
  });

  it('does not stop other cases from sending', async () => {
    const { phone, user } = await openWithRejectedNote();
    const otherCase = await createCase(user);
    phone.setForeground(false);
    phone.setForeground(true);
    await waitUntil(() => readCachedCase(phone, otherCase.id));

    await enqueueNote(phone, otherCase.id, 'Exits are clear.');

    const { timeline } = await waitForTimeline(otherCase.id);
    expect(timeline[0].text).toBe('Exits are clear.');
  });

  it('is sent by Retry once the case allows it, which closes its sheet', async () => {
    const { app, user, caseId } = await openRejectedUpload(createPdf());
    await crm.changeCase(caseId, { actorId: user.id, stage: 'Inspection' });

    await app.press('Retry');

    await app.findControl('Sign out');
    expect((await crm.getCase(caseId)).documents).toHaveLength(1);
  });

  it('can be reached from the later change that it holds back', async () => {
    const { app, phone, caseId } = await openSettings({
      stage: 'Review',
      documentCategories: ['Trade licence', 'Insurance certificate'],
    });
    await enqueueWrite(phone, caseId, {
      kind: 'stage',
      payload: { stage: 'Inspection' },
    });
    await enqueueWrite(phone, caseId, {
      kind: 'status',
      payload: { status: 'OnHold', closesCase: false },
    });
    await app.press('Set to On hold, Red Dunes Camp, Held back');

    await app.press('Show earlier change');

    expect(
      await app.findByText(
        'Required documents are missing: Fire safety certificate.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Discard', () => {
  it('deletes the item and its file after confirmation', async () => {
    const { app, phone } = await openRejectedUpload(createPdf());
    await app.press('Discard');

    await app.press('Yes, discard');

    expect(await app.findByText('Nothing is waiting')).toBeOnTheScreen();
    await waitUntil(() => phone.files.listStoredPaths().length === 0);
  });

  it('returns to the item if the user keeps it', async () => {
    const { app, phone } = await openWithRejectedNote();
    await app.press(FAILED_NOTE_ROW);
    await app.press('Discard');

    await app.press('Keep it');

    await app.findControl('Copy text');
    expect(listOutboxItems(phone)).toHaveLength(1);
  });
});

describe('a write that waits for its next try', () => {
  async function openDuringBackoff() {
    const context = await openSettings();
    await crm.addFault({
      kind: 'status',
      statusCode: 429,
      retryAfterSeconds: 99,
      target: 'commit',
      count: 1,
      userId: context.user.id,
    });
    await enqueueNote(context.phone, context.caseId);
    await context.app.findByText(/^Next try in [89]\d s$/);
    return context;
  }

  it('counts down', async () => {
    const { app, phone } = await openDuringBackoff();

    phone.clock.advance(50_000);

    expect(await app.findByText(/^Next try in [34]\d s$/)).toBeOnTheScreen();
  });

  it('is sent at once by Retry', async () => {
    const { app, caseId } = await openDuringBackoff();

    await app.press('Retry Note');

    await app.findByText('Nothing is waiting');
    expect((await crm.getCase(caseId)).timeline).toHaveLength(1);
  });
});

describe('a write whose retries are exhausted', () => {
  it('says that it may already be saved if a send was unanswered', async () => {
    const { app, phone, caseId } = await openSettings();
    phone.network.dropResponse(NOTE_REQUEST, Infinity);
    await enqueueNote(phone, caseId);
    await exhaustRetries(phone);

    await app.press(FAILED_NOTE_ROW);

    expect(await app.findByText(/^It may already be saved/)).toBeOnTheScreen();
  });

  it('is sent with the others by Retry all', async () => {
    const { app, phone, caseId } = await openSettings();
    phone.network.failRequest(NOTE_REQUEST, 502, Infinity);
    for (const index of [0, 1]) {
      await enqueueNote(phone, caseId);
      await exhaustRetries(phone);
      await waitUntil(() => listOutboxItems(phone)[index].state === 'failed');
    }
    phone.network.clearFaults();

    await app.press('Retry all');

    await app.findByText('Nothing is waiting');
    expect((await crm.getCase(caseId)).timeline).toHaveLength(2);
  });
});

it('re-applies a conflicting change from Settings', async () => {
  const context = await openSettings();
  const { app, phone, caseId } = context;
  await sendAfterOfficeChange(context, { status: 'OnHold' }, () =>
    enqueueWrite(phone, caseId, {
      kind: 'stage',
      payload: { stage: 'Review' },
    }),
  );
  await app.press('Move to Review, Red Dunes Camp, Not applied');

  await app.press('Re-apply my change');

  await app.findByText('Nothing is waiting');
  expect(await crm.getCase(caseId)).toMatchObject({
    stage: 'Review',
    status: 'OnHold',
  });
});

it('lists five items of a longer queue until the user shows all', async () => {
  const { app, phone, caseId } = await openSettings();
  phone.setAirplaneMode(true);
  await Promise.all(
    Array.from({ length: 8 }, () => enqueueNote(phone, caseId)),
  );
  await app.findByText('Waiting to send · 8');
  await waitUntil(() => app.queryAllByText('Waiting for signal').length === 5);

  await app.press('Show all 8');

  await waitUntil(() => app.queryAllByText('Waiting for signal').length === 8);
  expect(await app.findControl('Show fewer')).toBeOnTheScreen();
});

it('lists a draft, which leads back to its case', async () => {
  const { app, testCase } = await openSettings();
  await app.press('My Cases');
  await app.openCase(testCase);
  await app.press('Add note');
  await app.enterText('Note', NOTE_TEXT);
  await app.press('Cancel');
  await app.press('Back');
  await app.press('Settings');

  await app.press('1 draft to finish');

  expect(await app.findByText(NOTE_TEXT)).toBeOnTheScreen();
});
