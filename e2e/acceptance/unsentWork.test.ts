import { crm, waitUntil } from '../support';
import {
  exhaustRetries,
  openSettings,
  sendAfterOfficeChange,
} from '../support/jest/unsentWork';
import {
  enqueueNote,
  enqueueWrite,
  listOutboxItems,
} from '../support/phone/runtimeAccess';

const NOTE_REQUEST = /POST .*\/notes/;
const NOTE_TEXT = 'Extinguisher missing at the kitchen tent.';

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

    await app.press('Note, Red Dunes Camp, Couldn’t send');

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
